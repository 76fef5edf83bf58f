import { diffArrays } from 'diff';
import { locateTerms, splitIntoSegments } from './tokens.js';

/**
 * Returns `{ draft, motion }`, each [{ text, isMatch }], where isMatch marks a word that the other
 * text lacks. Terms are compared, so "THW" does not differ from "This House would".
 */
export function markDifferences(draftText, motionText) {
  const draft = locateTerms(draftText);
  const motion = locateTerms(motionText);
  const draftMarks = [];
  const motionMarks = [];
  for (const { added, removed, value: terms } of diffArrays(draft.terms, motion.terms)) {
    if (!added) draftMarks.push(...terms.map(() => removed));
    if (!removed) motionMarks.push(...terms.map(() => added));
  }
  return {
    draft: splitIntoSegments(draftText, draft.tokens, draftMarks),
    motion: splitIntoSegments(motionText, motion.tokens, motionMarks),
  };
}

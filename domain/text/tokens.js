import { convertToTerm, extractWords } from './terms.js';
import { UNICODE_WORD } from './wordPatterns.js';

/**
 * Returns the `terms` of `text` and its `tokens`: each written word's offsets, with the range of
 * terms that it stands for. "THW" covers two terms, and "This" and "House" share one.
 */
export function locateTerms(text) {
  const words = [];
  const tokens = Array.from(text.matchAll(UNICODE_WORD), (match) => {
    const previousCount = words.length;
    extractWords(match[0], words);
    return {
      start: match.index,
      end: match.index + match[0].length,
      termStart: Math.min(previousCount, words.length - 1),
      termEnd: words.length,
    };
  });
  return { terms: words.map(convertToTerm), tokens };
}

/** Splits `text` into [{ text, isMatch }], marking tokens that have a true entry in `termMarks`. */
export function splitIntoSegments(text, tokens, termMarks) {
  const segments = [];
  let offset = 0;
  for (const { start, end, termStart, termEnd } of tokens) {
    if (!termMarks.slice(termStart, termEnd).includes(true)) continue;
    const gap = text.slice(offset, start);
    if (segments.length > 0 && gap.trim() === '') {
      segments.at(-1).text += text.slice(offset, end);
    } else {
      if (gap) segments.push({ text: gap, isMatch: false });
      segments.push({ text: text.slice(start, end), isMatch: true });
    }
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), isMatch: false });
  return segments;
}

import { HOUSE_TERM } from '../text/houseForms.js';

const WORDINGS_BY_VERB = {
  would: 'would',
  will: 'would',
  should: 'would',
  believe: 'believes',
  regret: 'regrets',
  support: 'supports',
  oppose: 'opposes',
  prefer: 'prefers',
};

// Australs motions say "That we" where other formats say "This House".
const SUBJECT = `(?:\\b${HOUSE_TERM}|^that we)`;
const VERB = `(${Object.keys(WORDINGS_BY_VERB).join('|')})`;
const ACTOR = new RegExp(`^(?:that )?as |${SUBJECT} (?:${VERB} )?(?:acting )?as `);
const FIRST_VERB_AFTER_SUBJECT = new RegExp(`${SUBJECT} (?:\\S+ ){0,12}?${VERB}\\b`);

/** Returns the one of WORDINGS that a motion has, or null. `termText` is its terms, joined. */
export function classifyWording(termText) {
  if (ACTOR.test(termText)) return 'actor';
  const verb = FIRST_VERB_AFTER_SUBJECT.exec(termText)?.[1];
  if (verb) return WORDINGS_BY_VERB[verb];
  return termText.startsWith('that ') ? 'believes' : null;
}

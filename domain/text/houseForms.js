/** The one word for "This House" and "TH", so that a search for "house" finds real houses. */
export const HOUSE_TERM = 'th';

const VERBS_BY_ABBREVIATION = new Map(
  Object.entries({
    thw: 'would',
    thb: 'believes',
    thbt: 'believes',
    thr: 'regrets',
    ths: 'supports',
    tho: 'opposes',
    thp: 'prefers',
  }),
);
const MOTION_VERBS = new Set(VERBS_BY_ABBREVIATION.values());

function endsWithBelievesThat(words) {
  return words.at(-3) === HOUSE_TERM && words.at(-2) === 'believes';
}

/** Appends a folded `word` to `words`, rewriting every form of "This House …" to the same words. */
export function appendWord(words, word) {
  const lastIndex = words.length - 1;
  const abbreviatedVerb = VERBS_BY_ABBREVIATION.get(word);
  if (abbreviatedVerb) {
    words.push(HOUSE_TERM);
    appendWord(words, abbreviatedVerb);
  } else if (word === 'house' && words[lastIndex] === 'this') {
    words[lastIndex] = HOUSE_TERM;
  } else if (lastIndex === 0 && words[0] === 'house' && MOTION_VERBS.has(word)) {
    words[0] = HOUSE_TERM;
    appendWord(words, word);
  } else if ((word === 'believes' || word === 'believe') && words[lastIndex] === HOUSE_TERM) {
    // THB and THBT mean the same, so "that" is added here and skipped where it is written.
    words.push('believes', 'that');
  } else if (word !== 'that' || !endsWithBelievesThat(words)) {
    words.push(word);
  }
}

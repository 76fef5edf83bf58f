import { HOUSE_TERM } from '../../text/houseForms.js';
import { createTextKey } from '../../text/terms.js';

const MAX_MATCHES = 5;
const MIN_CLOSE_SIMILARITY = 0.56;
const MIN_LISTED_SIMILARITY = 0.3;

const VERDICTS = ['same', 'close', 'new'];
const OPENING = new RegExp(
  `^(?:${HOUSE_TERM} (?:would |believe that )?|that )(?:we (?:should )?)?`,
);
// The terms of a slate's numbering and round labels, such as "1.", "R2:" and "Grand Final -".
const LABEL_TERM =
  'r?\\d+[a-c]?|round|motion|grand|open|novice|e[sf]l|[oqsg]f|(?:octo|quarter|semi|final)+';
const LABEL = new RegExp(`^(?:(?:${LABEL_TERM}) )+(?=${HOUSE_TERM} |that )`);
const ARTICLES = /\b(?:a|an|the) /g;

/** "THW ban the zoos" and "That we should ban zoos" are the same motion. */
function removeFraming(textKey) {
  return textKey.replace(LABEL, '').replace(OPENING, '').replace(ARTICLES, '');
}

function getVerdict(draftKey, { textKey, similarity }) {
  if (removeFraming(draftKey) === removeFraming(textKey)) return 'same';
  return similarity >= MIN_CLOSE_SIMILARITY ? 'close' : 'new';
}

function compareByVerdict(left, right) {
  return VERDICTS.indexOf(left.verdict) - VERDICTS.indexOf(right.verdict);
}

function findListedTexts(textKey, similarityIndex) {
  return similarityIndex
    .findNearestTexts(textKey)
    .filter(({ similarity }) => similarity >= MIN_LISTED_SIMILARITY);
}

/** Returns `{ text, verdict, matches }`, with the nearest motion first. */
export function checkDraft(text, similarityIndex) {
  const draftKey = createTextKey(text).replace(LABEL, '');
  const matches = findListedTexts(draftKey, similarityIndex)
    .map((nearText) => ({ ...nearText, verdict: getVerdict(draftKey, nearText) }))
    .sort(compareByVerdict)
    .slice(0, MAX_MATCHES)
    .flatMap((nearText) => {
      const motions = similarityIndex.findMotionsByTextKey(nearText.textKey).slice(0, MAX_MATCHES);
      return motions.map((motion, occurrence) => ({ ...nearText, motion, occurrence }));
    })
    // Within a verdict, each wording is listed once before any is listed twice.
    .sort((left, right) => compareByVerdict(left, right) || left.occurrence - right.occurrence)
    .slice(0, MAX_MATCHES)
    .sort((left, right) => compareByVerdict(left, right) || right.similarity - left.similarity);
  return {
    text,
    verdict: matches[0]?.verdict ?? 'new',
    matches: matches.map(({ motion }) => motion),
  };
}

/** Returns the newest motion of each of the nearest texts other than `textKey` itself. */
export function findSimilarMotions(textKey, similarityIndex) {
  return findListedTexts(textKey, similarityIndex)
    .filter((nearText) => nearText.textKey !== textKey)
    .slice(0, MAX_MATCHES)
    .map((nearText) => similarityIndex.findMotionsByTextKey(nearText.textKey)[0]);
}

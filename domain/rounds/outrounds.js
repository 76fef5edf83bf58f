import { formatCategory, isKnownCategory, prefixCategory } from './categories.js';
import { OUTROUND_BASE_ORDER, ROUND_ORDER_STEP } from './roundOrder.js';

// "Of" and "do" are also English words, so they count only where no word follows.
const ABBREVIATIONS = [
  [/\b(esl|efl)(qf|sf|gf)\b/i, '$1 $2'],
  [/\bo(of|qf|sf|gf|pdo|pdq)\b/i, 'open $1'],
  [/\bn(qf|sf|gf)\b/i, 'novice $1'],
  [/\br(qf|sf|gf)\b/i, 'rookie $1'],
  [/\bp(dof?|dqf?|double|of|qf|sf)(?![a-z])/i, 'partial $1'],
  [/\bdqf?\b/i, 'double qf'],
  [/\bdof\b|\bdo(?= ?[\d(]|$)|\bdoubles?$|\bround of 32\b/i, 'double octo'],
  [/\btof\b|\btriples$|\bround of 64\b/i, 'triple octo'],
  [/\b(?:round of|last|top) 16\b|\b1\/8(?!\d)|\bachtel/i, 'octo'],
  [/\b(?:round of|last|top) 8\b|\b1\/4(?!\d)|\bq[/.]f\b|\bviertel|\bquarts? de\b/i, 'quarter'],
  [/\b1\/2(?= ?final)|\bs[/.]f\b|\bhalb(?=final)|\bdemi\b/i, 'semi'],
  [/\bOF\b|\b[Oo]f$/, 'octo'],
];

// `index` counts from the earliest outround. Some collections code the stages as W, X, Y and Z.
const STAGES = [
  { index: 4, name: 'Octofinals', spellings: 'oct[oa]?s?|octavos(?: de)?|(?<=\\w )w$' },
  {
    index: 5,
    name: 'Quarterfinals',
    spellings: 'quar?ter[se]?|qf|qtrs?|cuartos(?: de)?|çeyrek|(?<=\\w )x$',
  },
  { index: 6, name: 'Semifinals', spellings: 'semis?|sf|yarı|(?<=\\w )y$' },
  {
    index: 7,
    name: 'Final',
    spellings: '(?:grand? ?|son )?finale?s?|(?:grand )?gf|f$|(?<=\\w )z$',
  },
  { index: 0, name: 'Partials', spellings: 'partials?$' },
];
const FINAL_INDEX = 7;

const STAGE_GROUPS = STAGES.map(({ name, spellings }) => `(?<${name}>${spellings})`).join('|');
const OUTROUND = new RegExp(
  '^(?<category>|.*? )(?<modifiers>(?:(?:partial|pre|ön|double|triple) ?)*)' +
    `(?:${STAGE_GROUPS})(?: ?finale?s?)?(?![a-z])(?<suffix>.*)`,
  'i',
);

// Within a stage the Open category comes last, so that the Grand Final ends a tournament.
const CATEGORY_OFFSETS = new Map([
  ['EFL', 20],
  ['ESL', 40],
  ['', 60],
]);

function parseModifiers({ modifiers, suffix }) {
  const partialPrefix = /partial/i.test(modifiers + suffix) ? 'Partial ' : '';
  if (/triple/i.test(modifiers)) return { prefix: `${partialPrefix}Triple-`, stageOffset: -2 };
  if (/double/i.test(modifiers)) return { prefix: `${partialPrefix}Double-`, stageOffset: -1 };
  if (/pre|ön/i.test(modifiers)) return { prefix: `${partialPrefix}Pre-`, stageOffset: -1 };
  return { prefix: partialPrefix, stageOffset: 0 };
}

function parseCategory({ category, suffix }) {
  const trailingWords = suffix.replace(/[()]/g, ' ');
  return formatCategory(category || (isKnownCategory(trailingWords) ? trailingWords : ''));
}

/** Returns { label, order } for an elimination round, or null for any other `words`. */
export function parseOutround(words) {
  const expandedWords = ABBREVIATIONS.reduce(
    (text, [pattern, expansion]) => text.replace(pattern, expansion),
    words,
  );
  const groups = expandedWords.match(OUTROUND)?.groups;
  if (!groups) return null;

  const stage = STAGES.find(({ name }) => groups[name]);
  const { prefix, stageOffset } = parseModifiers(groups);
  const category = parseCategory(groups);
  const isGrandFinal = stage.index === FINAL_INDEX && !prefix && !category;
  const stageOrder = OUTROUND_BASE_ORDER + (stage.index + stageOffset) * ROUND_ORDER_STEP;
  // A partial round precedes the full round of its stage where a tournament has both.
  const partialOffset = prefix.startsWith('Partial') ? -10 : 0;
  return {
    label: isGrandFinal ? 'Grand Final' : prefixCategory(category, prefix + stage.name),
    order: stageOrder + (CATEGORY_OFFSETS.get(category) ?? 0) + partialOffset,
  };
}

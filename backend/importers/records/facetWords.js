import { findRegion } from '../../../domain/classification/places.js';
import { foldText } from '../../../domain/text/terms.js';

// In each table the first matching pattern wins.
const FORMAT_PATTERNS = [
  ['BP', /\b(bps?|british parl\w*|wudc|worlds style)\b/],
  ['WorldSchools', /\b(wsdc?|ws|worlds? ?schools?)\b/],
  [
    'AsiansAustrals',
    /\b(ap|asians?|(asians)?australs?|australasian|easters|uadc|3 ?(v|vs|on) ?3)\b/,
  ],
  ['CP', /\b(cp|canadian parl\w*|cusid)\b/],
  [
    'Other',
    /\b(other|apda|npda|american parl\w*|nsda|extemp|pf|public forum|ld|lincoln|policy|popper|opd|mace|wsc|cndf)\b/,
  ],
];

// School comes first: a school's novice event is still one whose speakers are pupils.
const LEVEL_PATTERNS = [
  ['School', /\b((high|middle)?schools?|hs|secondary|primary|juniors?|u ?1\d|pre university)\b/],
  ['Novice', /\b(novices?|rookies?|beginners?|freshers?|freshm[ae]n|pro ?ams?)\b/],
  ['University', /\b(universit\w+|uni|(inter)?varsity|iv|colleg\w+|tertiary|undergrad\w*)\b/],
  ['Open', /\bopen\b/],
];

function findMatchingValue(patterns, text) {
  const words = foldText(text).replace(/[^a-z\d]+/g, ' ');
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function mapFormat(text) {
  return findMatchingValue(FORMAT_PATTERNS, text);
}

export function mapLevel(text) {
  return findMatchingValue(LEVEL_PATTERNS, text);
}

export function mapRegion(text) {
  return /^(international|global|world)/i.test(text) ? 'International' : findRegion(text);
}

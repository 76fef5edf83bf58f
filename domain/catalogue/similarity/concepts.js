import { convertToStem } from '../../text/stems.js';
import { extractTerms } from '../../text/terms.js';

// Words that motion setters swap without changing the debate.
const SYNONYM_GROUPS = [
  'ban prohibit outlaw forbid criminalise illegal',
  'abolish scrap eliminate dismantle disband dissolve',
  'allow permit legalise decriminalise',
  'compulsory mandatory require force compel oblige',
  'introduce implement adopt establish impose enact',
  'stop cease end halt',
  'fund subsidise subsidy',
  'rise growth increase',
  'reduce decrease lower',
  'restrict limit cap',
  'give grant provide offer',
  'regret oppose',
  'significantly heavily substantially aggressively actively',
  'state government',
  'country nation',
  'company corporation firm business',
  'person individual citizen',
  'child minor kid',
  'narrative belief idea notion',
  'us usa america',
  'uk britain',
];

const CONCEPTS_BY_STEM = new Map(
  SYNONYM_GROUPS.flatMap((group) => {
    const stems = extractTerms(group).map(convertToStem);
    return stems.map((stem) => [stem, stems[0]]);
  }),
);

/** Returns a key that `term` shares with its related forms and close synonyms. */
export function convertToConcept(term) {
  const stem = convertToStem(term);
  return CONCEPTS_BY_STEM.get(stem) ?? stem;
}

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

// Grammar and stock phrases, such as "the rise of X has done more harm than good".
const FRAMING_TERMS = new Set(
  extractTerms(`TH would believes that regrets supports opposes opposed prefers should we a an the
    and or of to in into on at by for from with as is are be been has have had do does done it its
    their they them this these those which who where when while than rather instead over such all
    any more most e.g. i.e. etc given assuming world rise decline trend dominant narrative norm
    harm good better best interest use actively significantly heavily substantially`),
);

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

export function isFramingTerm(term) {
  return FRAMING_TERMS.has(term);
}

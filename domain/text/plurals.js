const IRREGULAR_PLURALS = new Map(
  Object.entries({
    alumni: 'alumnus',
    analyses: 'analysis',
    bacteria: 'bacterium',
    crises: 'crisis',
    criteria: 'criterion',
    curricula: 'curriculum',
    diagnoses: 'diagnosis',
    feet: 'foot',
    geese: 'goose',
    hypotheses: 'hypothesis',
    indices: 'index',
    lives: 'life',
    mice: 'mouse',
    people: 'person',
    peoples: 'person',
    phenomena: 'phenomenon',
    quizzes: 'quiz',
    referenda: 'referendum',
    stimuli: 'stimulus',
    syllabi: 'syllabus',
    teeth: 'tooth',
    theses: 'thesis',
  }),
);

// Without the final s, each of these is a different word: news is not the plural of new.
const NON_PLURAL =
  /(?:ss|ous|sis)$|^(?:aids|bts|cis|does|economics|ethics|gps|has|his|laos|mars|news|nhs|physics|politics|series|species|this|thus|was|yes)$/;
const SINGULAR_ENDING_IN_S =
  /(virus|^(?:alias|apparatus|atlas|bias|bonus|bus|campus|canvas|caucus|census|circus|consensus|fo?etus|focus|gas|genius|lens|octopus|status|surplus|uterus|alumnus|stimulus|syllabus))(?:es)?$/;

// The first rule that matches applies.
const PLURAL_RULES = [
  [SINGULAR_ENDING_IN_S, '$1'],
  [/^(.|calor|cook|freeb|hipp|hood|ind|junk|mov|newb|rook|self|smooth|zomb)ies$/, '$1ie'],
  [/ies$/, 'y'],
  [/^(ache|avalanche|axe|cache|cliche|headache|mo?ustache|niche|psyche|tranche)s$/, '$1'],
  [/(ss|x|ch|sh|zz)es$/, '$1'],
  [/(cargo|echo|embargo|ghetto|hero|mango|manifesto|mosquito|ato|ado|edo|veto|volcano)es$/, '$1'],
  [/(wi|kni)ves$/, '$1fe'],
  [/(cal|dwar|hal|loa|scar|sel|shel|thie|wol)ves$/, '$1f'],
  [/s$/, ''],
];
const PLURAL_OF_MAN =
  /(^|wo|business|chair|congress|fire|fisher|gentle|gun|middle|police|service|strong|[det]s)men$/;

function removePluralSuffix(word) {
  if (word.length < 3 || !word.endsWith('s') || NON_PLURAL.test(word)) return word;
  const [pattern, replacement] = PLURAL_RULES.find(([rulePattern]) => rulePattern.test(word));
  return word.replace(pattern, replacement);
}

/** Returns the singular of a lowercase English `word`, or the word itself. */
export function convertToSingular(word) {
  return (
    IRREGULAR_PLURALS.get(word) ??
    removePluralSuffix(word)
      .replace(PLURAL_OF_MAN, '$1man')
      .replace(/children$/, 'child')
  );
}

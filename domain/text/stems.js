// Stemming takes quadratic time, and no English word is longer.
const MAX_STEMMED_LENGTH = 45;

// The lazy stem of at least four letters makes the longest suffix win.
const SUFFIX =
  /^(.{4,}?)(?:a|abil|able|acy|al|an|ance|ant|ary|at|ation|e|ed|ence|ency|ent|er|ese|i|ic|ing|ion|ish|ism|ist|ition|ity|ive|iz|ly|ment|ness|or|ous|ship|y)$/;
const DOUBLED_CONSONANT_SUFFIX = /^(.{2,}([bdgmnprt]))\2(?:ed|er|ing)$/;
const SHORT_STEM_SUFFIX = /^(.{3})(?:ation|ed|ing|ism|ist)$/;
const SUFFIX_AFTER_SILENT_E = /^([^aeiou][aeiou][^aeiouwxy]|polic)(?:ed|er|ing|ial|ism|ist)$/;

// Each would share a stem with an unrelated word: animal with anime, organ with organize.
const UNSTEMMED_TERMS = new Set([
  'animal',
  'community',
  'general',
  'international',
  'organ',
  'organic',
  'party',
  'police',
  'state',
  'station',
  'the',
  'university',
]);

/**
 * Returns what `term` shares with its related forms: feminism and feminist both give "femin".
 * Too loose for search; it only proposes other searches and compares whole motions.
 */
export function convertToStem(term) {
  if (term.length > MAX_STEMMED_LENGTH || UNSTEMMED_TERMS.has(term)) return term;
  if (SUFFIX_AFTER_SILENT_E.test(term)) return term.replace(SUFFIX_AFTER_SILENT_E, '$1e');
  const match =
    DOUBLED_CONSONANT_SUFFIX.exec(term) ?? SHORT_STEM_SUFFIX.exec(term) ?? SUFFIX.exec(term);
  return !match || UNSTEMMED_TERMS.has(match[1]) ? term : convertToStem(match[1]);
}

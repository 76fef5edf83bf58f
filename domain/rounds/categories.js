// Words that name the main category or add nothing to a category's name.
const REDUNDANT_WORDS = /\b(opens?|ope|main|break|the)\b/gi;

const CATEGORY_SPELLINGS = [
  [/\b(esl|english as a second language)\b/i, 'ESL'],
  [/\b(efl|english as a foreign language)\b/i, 'EFL'],
  [/\bnovices?\b/i, 'Novice'],
  [/\bro+kies?\b/i, 'Rookie'],
  [/\bpro ?ams?\b/i, 'Pro-Am'],
  [/\b(hs|high ?schools?)\b/i, 'High School'],
  [/\bschools\b/i, 'Schools'],
  [/\bmasters?\b['’]?s?/i, 'Masters'],
  [/\bjuniors?\b/i, 'Junior'],
  [/\bseniors?\b/i, 'Senior'],
  [/\b(?:u|under) ?(\d{1,2})\b/i, 'U$1'],
  [/\b(\d{1,2}) and under\b/i, 'U$1'],
];

export function isKnownCategory(words) {
  return CATEGORY_SPELLINGS.some(([pattern]) => pattern.test(words));
}

/** Returns the usual spelling of a break category, or '' for the Open category. */
export function formatCategory(words) {
  const name = CATEGORY_SPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    words.replace(REDUNDANT_WORDS, ''),
  );
  return name
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^./, (initial) => initial.toUpperCase());
}

export function prefixCategory(category, roundName) {
  return category ? `${category} ${roundName}` : roundName;
}

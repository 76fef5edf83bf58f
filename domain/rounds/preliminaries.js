import { formatCategory, isKnownCategory, prefixCategory } from './categories.js';
import { CATEGORY_PRELIMINARY_BASE_ORDER, ROUND_ORDER_STEP } from './roundOrder.js';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x'.split(' ');

const ROUND_WORD =
  '(?:prelim(?:inary)? |in ?)?round|prelim(?:inary)?|rnd|rd|ronda|ronde|runde|rodada|tur|r';
const SPELLED_NUMBER = [...NUMBER_WORDS, ...ROMAN_NUMERALS].join('|');
const NAMED_ROUND = new RegExp(
  `^(?<category>.*?)\\b(?:${ROUND_WORD})[ .#]*(?<number>\\d{1,2}(?!\\d)|\\b(?:${SPELLED_NUMBER})\\b)`,
  'i',
);
const BARE_NUMBER =
  /^(?<category>.* |)#?(?<number>\d{1,2})(?:\.\d?| ?[a-e]|(?:st|nd|rd|th)(?: round)?)?$/i;
const PRACTICE = /^(practice|test|model|demo|mock)( (round|debate))?$/i;

const PRACTICE_ROUND = { label: 'Practice Round', order: 0 };

function parseNumber(text) {
  const word = text.toLowerCase();
  if (NUMBER_WORDS.includes(word)) return NUMBER_WORDS.indexOf(word);
  if (ROMAN_NUMERALS.includes(word)) return ROMAN_NUMERALS.indexOf(word) + 1;
  return Number(word);
}

// "Masters 2" is a round, but "Semi 2" and "Week 2" are not.
function matchBareNumber(words) {
  const match = words.match(BARE_NUMBER);
  if (!match) return null;
  const { category } = match.groups;
  return formatCategory(category) === '' || isKnownCategory(category) ? match : null;
}

/** Returns { label, order } for a practice or preliminary round, or null for any other `words`. */
export function parsePreliminary(words) {
  if (PRACTICE.test(words)) return PRACTICE_ROUND;
  const match = words.match(NAMED_ROUND) ?? matchBareNumber(words);
  if (!match) return null;

  const number = parseNumber(match.groups.number);
  if (number === 0) return PRACTICE_ROUND;
  const category = formatCategory(match.groups.category);
  return {
    label: prefixCategory(category, `Round ${number}`),
    order: (category ? CATEGORY_PRELIMINARY_BASE_ORDER : 0) + number * ROUND_ORDER_STEP,
  };
}

/** Whether `words` open with a numbered round, so that whatever follows is a theme. */
export function startsWithPreliminary(words) {
  return words.match(NAMED_ROUND)?.groups.category === '';
}

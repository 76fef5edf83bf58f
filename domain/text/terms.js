import { appendWord } from './houseForms.js';
import { convertToSingular } from './plurals.js';
import { normalizeSpelling } from './spellings.js';
import { APOSTROPHES, ASCII_WORD, INVISIBLE_CHARACTERS, UNICODE_WORD } from './wordPatterns.js';

const MAX_CACHED_TERMS = 200_000;
// In V8 a longer substring refers to its whole text, so caching it would keep a draft in memory.
const MAX_CACHED_WORD_LENGTH = 12;

// The backtick is excluded from plain text because it is typed as an apostrophe.
const NON_PLAIN_CHARACTER = /[^\t\n\r -_a-~]/;
const WORD_PUNCTUATION = /'|\.[a-z]/;
const DOUBLE_QUOTES = /[“”„‟«»]/g;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other marks spell words.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ς: 'σ' };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const termsByWord = new Map();

/** Removes differences of case, accents and quotation marks from `text`, and nothing else. */
export function foldText(text) {
  if (!NON_PLAIN_CHARACTER.test(text)) return text.toLowerCase();
  const unquotedText = text.replace(APOSTROPHES, "'").replace(DOUBLE_QUOTES, '"');
  if (!NON_PLAIN_CHARACTER.test(unquotedText)) return unquotedText.toLowerCase();
  return unquotedText
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter])
    .normalize('NFC');
}

function removeWordPunctuation(word) {
  return word.replace(/'s$|['.]/g, '');
}

/** Appends the folded words of `text` to `words`, and returns `words`. Each gives one term. */
export function extractWords(text, words = []) {
  const foldedText = foldText(text);
  const pattern = NON_PLAIN_CHARACTER.test(foldedText) ? UNICODE_WORD : ASCII_WORD;
  const hasWordPunctuation = WORD_PUNCTUATION.test(foldedText);
  for (const word of foldedText.match(pattern) ?? []) {
    appendWord(words, hasWordPunctuation ? removeWordPunctuation(word) : word);
  }
  return words;
}

/** Returns the term of one of extractWords' words. Terms are keys, and not fit to show a user. */
export function convertToTerm(word) {
  let term = termsByWord.get(word);
  if (term === undefined) {
    if (termsByWord.size === MAX_CACHED_TERMS) termsByWord.clear();
    term = normalizeSpelling(convertToSingular(word));
    if (word.length <= MAX_CACHED_WORD_LENGTH) termsByWord.set(word, term);
  }
  return term;
}

/** Returns the terms of `text` in order: "THW legalise drugs" gives th, would, legalize, drug. */
export function extractTerms(text) {
  return extractWords(text).map(convertToTerm);
}

/** Returns a string that is equal for one motion, however it was typed. */
export function createTextKey(text) {
  return extractTerms(text).join(' ') || foldText(text).trim();
}

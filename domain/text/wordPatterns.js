const APOSTROPHE = "['`´‘’‛ʼ′]";
// The soft hyphen, zero-width joiners and byte-order mark.
const INVISIBLE = '(?:\\u00ad|\\u200c|\\u200d|\\u2060|\\ufeff)';
// Thai, Lao, Tibetan, Burmese, Khmer, kana, Han and Hangul put no space between words (or before
// particles), so each of their characters counts as a word.
const UNSPACED =
  '[\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af' +
  '\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{323af}]';
const UNSPACED_LETTER = `(?=[\\p{L}\\p{N}])${UNSPACED}[\\p{M}\\uff9e\\uff9f]*`;
const SPACED_LETTER = `(?:(?!${UNSPACED})[\\p{L}\\p{N}]\\p{M}*${INVISIBLE}*)`;

function buildWordSource(letter, apostrophe) {
  const elidedArticle = `[dlDL](?=${apostrophe}${letter}{2})`;
  const dottedAcronym = `[a-zA-Z](?:\\.[a-zA-Z](?!${letter}))+(?:\\.(?=${apostrophe}))?`;
  return `${elidedArticle}|(?:${dottedAcronym}|${letter}+)(?:${apostrophe}${letter}+)*`;
}

export const APOSTROPHES = new RegExp(APOSTROPHE, 'g');
export const INVISIBLE_CHARACTERS = new RegExp(INVISIBLE, 'g');

/** Matches each word of any text, folded or not. */
export const UNICODE_WORD = new RegExp(
  `${buildWordSource(SPACED_LETTER, APOSTROPHE)}|${UNSPACED_LETTER}`,
  'gu',
);

/** Equivalent to UNICODE_WORD on folded ASCII text, and several times faster. */
export const ASCII_WORD = new RegExp(buildWordSource('[a-z0-9]', "'"), 'g');

/** Matches a run of characters of the scripts that are written without spaces. */
export const UNSPACED_RUN = new RegExp(`(?:${UNSPACED_LETTER})+`, 'u');

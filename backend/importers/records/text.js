import { stripVTControlCharacters } from 'node:util';

const CONTROL_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;
const INVISIBLE_PREFIX = /^[\u200b\u202a\u2060]+/;
const LIST_MARKERS = {
  bullet: /[-–*•] |[・:\\]|\.(?!\.)/,
  number: /\(?\d{1,2}[.):] |\d{3,6}\. /,
  optionLetter: /[A-E] ?:|\(?[A-Ea-e]\)|[A-E]\. (?=TH|This |That )/,
  label: /(?:[Mm]otion|Room)(?: ?[\dA-E])? ?:|\(Info ?[Ss]lide\) (?=TH|This )/,
};
const LIST_MARKER = new RegExp(
  `^(?:${Object.values(LIST_MARKERS)
    .map(({ source }) => source)
    .join('|')}) ?`,
);
const MOTION_OPENING =
  /\bTH(?:W|BT?|R|S|O|P)?\b|\b[Tt]his [Hh]ouse\b|\bTHIS HOUSE\b|^\W*(?:That|Resolved|BIRT)\b/;
const MISSING_VALUE =
  'none|null|nan|unknown|missing|lost|unreleased|n ?a|tb[acd]|to be \\w+|not (?:released|available|known)';
const ONLY_MISSING_VALUE = new RegExp(`^(?:${MISSING_VALUE})?$`);
// As in "Open Motion", "No info slide" and "motion missing".
const PLACEHOLDER = new RegExp(
  `^(?:(?:open|no|secret|closed|impromptu|prepared|${MISSING_VALUE}) )?` +
    `(?:motions?|info ?(?:slide)?)(?: (?:${MISSING_VALUE}))?$`,
);
const CROSS_REFERENCE = /^(?:same as .+|(?:as|see) above)$/;
// Some sheets record only whether a motion had an infoslide.
const YES_OR_NO = /^(?:yes|no|y|n|true|false|0|1)$/;
const SPREADSHEET_ERROR = /^#(?:DIV\/0!|ERROR!|NAME\?|NULL!|NUM!|REF!|VALUE!)$/;
const MAX_PLACEHOLDER_LENGTH = 40;

/** Returns `value` as trimmed NFC text without what PostgreSQL rejects or a terminal would execute. */
function sanitizeText(value) {
  const text = String(value ?? '')
    .toWellFormed()
    .normalize();
  if (text.search(CONTROL_CHARACTERS) === -1) return text.trim();
  return stripVTControlCharacters(text).replace(CONTROL_CHARACTERS, '').trim();
}

export function cleanLine(value) {
  return sanitizeText(value).replace(/[ \t\r\n\u00a0]{2,}|[\t\r\n\u00a0]/g, ' ');
}

export function cleanMotionText(value) {
  return cleanLine(value).replace(INVISIBLE_PREFIX, '').replace(LIST_MARKER, '');
}

/** Returns the infoslide with its line breaks, or null when it says nothing. */
export function cleanInfoslide(value) {
  const text = sanitizeText(value).replace(/\r\n?/g, '\n');
  return isPlaceholder(text) || matchesWords(text, YES_OR_NO) ? null : text;
}

function matchesWords(text, pattern) {
  if (text.length > MAX_PLACEHOLDER_LENGTH) return false;
  return pattern.test(
    text
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim(),
  );
}

/** Whether `text` stands for an empty cell, as "-", "n/a" and "#REF!" do. */
export function isMissingValue(text) {
  return SPREADSHEET_ERROR.test(text) || matchesWords(text, ONLY_MISSING_VALUE);
}

export function isPlaceholder(text) {
  return (
    isMissingValue(text) || matchesWords(text, PLACEHOLDER) || matchesWords(text, CROSS_REFERENCE)
  );
}

/** Whether `text` is a number, a link or one word, like a stray "Total". Unspaced scripts pass. */
export function isFragment(text) {
  return !/\p{L}/u.test(text) || /^[!-~]+$/.test(text);
}

/** Whether `text` has the formula of an English motion. Many real motions lack one. */
export function hasMotionOpening(text) {
  return MOTION_OPENING.test(text);
}

/** As cleanLine, but a word for a missing value, such as "none", becomes empty. */
export function cleanField(value) {
  const text = cleanLine(value);
  return isMissingValue(text) ? '' : text;
}

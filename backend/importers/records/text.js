import { stripVTControlCharacters } from 'node:util';

const CONTROL_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;
const INVISIBLE_PREFIX = /^[\u200b\u202a\u2060]+/;
// A bullet, a list number, an option letter ("A:") or a "Motion:" label.
const LIST_MARKER =
  /^(?:[-–*•] |[・:\\]|\.(?!\.)|[A-E] ?:|\(?[A-Ea-e]\)|[A-E]\. (?=TH|This |That )|\(?\d{1,2}[.):] |[Mm]otion(?: ?[\dA-E])? ?:) ?/;
const MOTION_OPENING =
  /\bTH(?:W|BT?|R|S|O|P)?\b|\b[Tt]his [Hh]ouse\b|\bTHIS HOUSE\b|^\W*(?:That|Resolved|BIRT)\b/;
const PLACEHOLDER =
  /^\W*(?:(?:open|no|unknown|missing|secret|closed|impromptu|prepared) ?)?(?:motions?|info ?(?:slide)?|none|null|unknown|missing|unreleased|n\/?a|tb[acd]|to be (?:announced|confirmed|decided)|not (?:released|available|known))?(?: (?:missing|unknown|lost|not (?:released|available)))?\W*$/i;
const MAX_PLACEHOLDER_LENGTH = 40;

/** Returns `value` as trimmed text without what PostgreSQL rejects or a terminal would execute. */
function toSafeText(value) {
  const text = String(value ?? '').toWellFormed();
  if (text.search(CONTROL_CHARACTERS) === -1) return text.trim();
  return stripVTControlCharacters(text).replace(CONTROL_CHARACTERS, '').trim();
}

export function cleanLine(value) {
  return toSafeText(value).replace(/[ \t\r\n\u00a0]{2,}|[\t\r\n\u00a0]/g, ' ');
}

export function cleanMotionText(value) {
  return cleanLine(value).replace(INVISIBLE_PREFIX, '').replace(LIST_MARKER, '');
}

/** Returns the infoslide with its line breaks, or null when it says nothing. */
export function cleanInfoslide(value) {
  const text = toSafeText(value).replace(/\r\n?/g, '\n');
  return text === '' || isPlaceholder(text) ? null : text;
}

export function isPlaceholder(text) {
  // \W in PLACEHOLDER also matches the letters of other scripts.
  return (
    text.length <= MAX_PLACEHOLDER_LENGTH && PLACEHOLDER.test(text) && !/[^\P{L}a-zA-Z]/u.test(text)
  );
}

/** Whether `text` has the formula of an English motion. Many real motions lack one. */
export function hasMotionOpening(text) {
  return MOTION_OPENING.test(text);
}

import { foldText } from '../text/terms.js';

const NAME_WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Returns the words of `name` without case, accents or punctuation: "O'Néill" gives "oneill". */
export function extractNameWords(name) {
  return foldText(name).replaceAll("'", '').match(NAME_WORD) ?? [];
}

/** Word order is significant: "Li Wei" and "Wei Li" are often two people. */
export function createNameKey(name) {
  return extractNameWords(name).join(' ') || foldText(name).trim();
}

/** Names and codes share one set, because a tab that hides the names shows the codes instead. */
export function createInstitutionKeys({ institution, institutionCode }) {
  return [institution, institutionCode].filter(Boolean).map(createNameKey);
}

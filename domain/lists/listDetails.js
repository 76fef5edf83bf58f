import { formatNumber } from '../display.js';

const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 1000;
// NUL and lone surrogates, which PostgreSQL cannot store.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

function countCodePoints(text) {
  return [...text].length;
}

export function normalizeListText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Returns the message for a normalised `name` that is not allowed, or null. */
export function findNameError(name) {
  if (name === '') return 'Give the list a name.';
  if (countCodePoints(name) <= MAX_NAME_LENGTH) return null;
  return `A name can have up to ${MAX_NAME_LENGTH} characters.`;
}

/** Returns the message for a normalised `description` that is not allowed, or null. */
export function findDescriptionError(description) {
  if (countCodePoints(description) <= MAX_DESCRIPTION_LENGTH) return null;
  return `A description can have up to ${formatNumber(MAX_DESCRIPTION_LENGTH)} characters.`;
}

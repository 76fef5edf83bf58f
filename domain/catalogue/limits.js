export const PAGE_SIZE = 30;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 500;
export const MAX_DRAFT_COUNT = 30;
export const MAX_DRAFT_LENGTH = 2000;

const HAN_OR_HANGUL = /[\u3400-\u9fff\uac00-\ud7af]/;

/** Returns whether `q` is long enough to search for. One Han or Hangul character can be a word. */
export function isSearchable(q) {
  return q.trim().length >= MIN_SEARCH_LENGTH || HAN_OR_HANGUL.test(q);
}

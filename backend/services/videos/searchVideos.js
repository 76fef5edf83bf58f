import { convertToTerm, extractWords } from '../../../domain/text/terms.js';
import { countMatchingVideos, findMatchingVideos } from '../../models/videos/videoSearch.js';
import { loadPage } from '../loadPage.js';

// PostgreSQL rejects a lexeme of 2 kB or more.
const MAX_WORD_LENGTH = 100;

// A word's own spelling matches while it is half typed; its term matches plurals and spellings.
function listWordForms(word) {
  if (word.length > MAX_WORD_LENGTH) return [word.slice(0, MAX_WORD_LENGTH).toWellFormed()];
  const term = convertToTerm(word);
  return term === word ? [term] : [word, term];
}

/** Returns the terms under which a video described by `texts` is found. */
export function buildSearchTerms(texts) {
  const terms = new Set();
  for (const word of extractWords([...new Set(texts)].join('\n'))) {
    for (const form of listWordForms(word)) terms.add(form);
  }
  return [...terms];
}

export function searchVideos(pool, { q = '', page = 1 }) {
  const prefixGroups = extractWords(q).map(listWordForms);
  return loadPage(page, async (range) => {
    if (q && prefixGroups.length === 0) return { items: [], total: 0 };
    const [items, total] = await Promise.all([
      findMatchingVideos(pool, prefixGroups, range),
      countMatchingVideos(pool, prefixGroups),
    ]);
    return { items, total };
  });
}

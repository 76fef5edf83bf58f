import { PAGE_SIZE } from './limits.js';

/** Returns one page of the `rows` that `indexes`, an array or a Bitset, selects. */
export function createPage(rows, indexes, page = 1) {
  const pageIndexes = indexes.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  const items = pageIndexes.map((index) => rows[index]);
  return { items, total: indexes.length, page, size: PAGE_SIZE };
}

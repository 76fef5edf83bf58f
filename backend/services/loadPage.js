import { PAGE_SIZE } from '../../domain/catalogue/limits.js';

/** Returns the API's page `page`. `findRows({ limit, offset })` resolves to { items, total }. */
export async function loadPage(page, findRows) {
  const { items, total } = await findRows({ limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE });
  return { items, total, page, size: PAGE_SIZE };
}

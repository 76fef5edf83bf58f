import { randomBytes } from 'node:crypto';
import { getListMotions } from '../../../domain/lists/items.js';
import { createUnknownShareLinkError } from '../../errors/listErrors.js';
import { findItemsByListIds } from '../../models/lists/savedItems.js';
import { findListByShareToken, setShareTokenIfMissing } from '../../models/lists/shareTokens.js';

const TOKEN_BYTE_COUNT = 16;

/** Returns { token }, which stays the same until it is revoked, or undefined for an unknown list. */
export function shareList(pool, userId, listId) {
  // Hexadecimal, because a chat app may leave a final "-" or "_" out of a link.
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  return setShareTokenIfMissing(pool, userId, listId, token);
}

/** Returns what a link shows: nothing of the owner, and no removed item. */
export async function getSharedList(pool, token) {
  const list = await findListByShareToken(pool, token);
  if (!list) throw createUnknownShareLinkError();
  const items = await findItemsByListIds(pool, list.userId, [list.id]);
  return { name: list.name, description: list.description, items: getListMotions({ items }) };
}

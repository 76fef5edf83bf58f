const FORMAT_VERSION = 1;

/** The owner of lists made while signed out. */
export const GUEST_ID = 'guest';

/** `text` is the stored text that could not be decoded. */
export class DamagedEntryError extends Error {
  name = 'DamagedEntryError';

  constructor(key, text) {
    super(`Stored entry "${key}" is damaged`);
    this.text = text;
  }
}

/** The key of the account's sync state: { cursor, listIds, clockOffsetMs }. */
export const buildAccountKey = (ownerId) => `${ownerId}_account`;
/** The key of a list as the server last returned it. */
export const buildSyncedKey = (ownerId, listId) => `${ownerId}_synced_${listId}`;
/** The key of a list's changes that the server has not acknowledged. */
export const buildPendingKey = (ownerId, listId) => `${ownerId}_pending_${listId}`;
/** A new key for the text of a damaged pending entry. */
export const buildDamagedKey = (ownerId, listId) => `${ownerId}_damaged_${listId}_${Date.now()}`;

export function parseEntryKey(key) {
  const [ownerId, kind, listId] = key.split('_');
  return { key, ownerId, kind, listId };
}

function isTimestamp(value) {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function isValidItem(item) {
  return (
    typeof (item.motionId ?? item.generatedMotionId) === 'string' &&
    Number.isInteger(item.position) &&
    [item.addedAt, item.updatedAt].every(isTimestamp) &&
    (isTimestamp(item.removedAt) || typeof item.motion.text === 'string')
  );
}

function isValidValue(key, value) {
  const { kind, listId } = parseEntryKey(key);
  if (kind === 'account') {
    const { cursor, listIds, clockOffsetMs } = value;
    return isTimestamp(cursor) && Array.isArray(listIds) && Number.isFinite(clockOffsetMs);
  }
  return (
    value.id === listId &&
    typeof value.name === 'string' &&
    [value.createdAt, value.updatedAt].every(isTimestamp) &&
    value.items.every(isValidItem)
  );
}

export function encodeEntry(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Throws a DamagedEntryError for invalid `text`, and an Error for a later release's format. */
export function decodeEntry(key, text) {
  let entry;
  try {
    entry = JSON.parse(text);
    if (entry.formatVersion === FORMAT_VERSION && isValidValue(key, entry.value))
      return entry.value;
  } catch {
    throw new DamagedEntryError(key, text);
  }
  if (entry.formatVersion > FORMAT_VERSION) {
    throw new Error(`Stored entry "${key}" has unsupported formatVersion ${entry.formatVersion}`);
  }
  throw new DamagedEntryError(key, text);
}

// Timestamps are ISO 8601 strings in UTC with milliseconds, so they sort as text.

export function findLatestTimestamp(timestamps) {
  return timestamps.filter(Boolean).sort().at(-1) ?? null;
}

/** Returns `now`, or 1 ms after the latest of `timestamps` when the clock is behind it. */
export function createTimestampAfter(timestamps, now) {
  const latest = findLatestTimestamp(timestamps);
  return latest === null || now > latest ? now : new Date(Date.parse(latest) + 1).toISOString();
}

export function getItemTimestamps({ addedAt, updatedAt, removedAt }) {
  return [addedAt, updatedAt, removedAt];
}

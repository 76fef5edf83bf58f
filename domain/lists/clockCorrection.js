import { createTimestampAfter, getItemTimestamps } from './timestamps.js';

const CLOCK_TOLERANCE_MS = 5 * 60_000;
const MAX_CORRECTION_COUNT = 2000;

function mapTimestamps(list, convert) {
  return {
    ...list,
    createdAt: convert(list.createdAt),
    updatedAt: convert(list.updatedAt),
    deletedAt: list.deletedAt && convert(list.deletedAt),
    items: list.items.map((item) => ({
      ...item,
      addedAt: convert(item.addedAt),
      updatedAt: convert(item.updatedAt),
      removedAt: item.removedAt && convert(item.removedAt),
    })),
  };
}

/**
 * Replaces the future timestamps of `list` with its arrival time, and returns
 * { list, corrections }. `corrections` holds [sent, corrected] pairs. Passing them to later calls
 * keeps an edit that is sent twice from counting as a newer edit.
 */
export function correctFutureTimestamps(list, { storedList, corrections = [], now }) {
  const storedTimestamps = storedList
    ? [storedList.updatedAt, ...storedList.items.flatMap(getItemTimestamps)]
    : [];
  const arrivedAt = createTimestampAfter(storedTimestamps, now);
  const latestAcceptedTime = Date.parse(now) + CLOCK_TOLERANCE_MS;
  const correctedBySent = new Map(corrections);

  const correctedList = mapTimestamps(list, (timestamp) => {
    if (!correctedBySent.has(timestamp) && Date.parse(timestamp) > latestAcceptedTime) {
      correctedBySent.set(timestamp, arrivedAt);
    }
    return correctedBySent.get(timestamp) ?? timestamp;
  });
  return { list: correctedList, corrections: [...correctedBySent].slice(-MAX_CORRECTION_COUNT) };
}

/** Returns the smallest offset that puts `serverTime` between the two device times. */
export function estimateClockOffset({ serverTime, requestTime, responseTime }) {
  return serverTime - Math.min(Math.max(serverTime, requestTime), responseTime);
}

import { isRecognizedRound } from '../../../../domain/rounds/roundLabel.js';

/** Only a tab gives its records a `roundOrder`, the round's sequence number. */
export function isTabEntry({ record }) {
  return Number.isFinite(record.roundOrder);
}

/**
 * Returns a Map from round label to order that follows the tab's sequence. A round keeps its label's
 * order unless that contradicts the sequence, so rounds from files still sort among the tab's.
 */
function convertTabSequence(entries) {
  const tabEntries = entries
    .filter(isTabEntry)
    .sort((left, right) => left.record.roundOrder - right.record.roundOrder);
  const ordersByLabel = new Map();
  let previousOrder = -1;
  for (const { roundLabel, roundOrder } of tabEntries) {
    if (ordersByLabel.has(roundLabel)) continue;
    const labelOrder = isRecognizedRound({ order: roundOrder }) ? roundOrder : 0;
    previousOrder = Math.max(labelOrder, previousOrder + 1);
    ordersByLabel.set(roundLabel, previousOrder);
  }
  return ordersByLabel;
}

/** Gives all `motions` of a round one order: a tab's, else its first motion's. Returns those changed. */
export function alignRoundOrders(motions, entries) {
  const ordersByLabel = convertTabSequence(entries);
  const changedMotions = [];
  for (const motion of motions) {
    const order = ordersByLabel.get(motion.roundLabel) ?? motion.roundOrder;
    ordersByLabel.set(motion.roundLabel, order);
    if (order === motion.roundOrder) continue;
    motion.roundOrder = order;
    changedMotions.push(motion);
  }
  return changedMotions;
}

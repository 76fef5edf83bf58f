import { MINUTE_SECONDS } from '../../timeUnits.js';

/** A speech that takes points of information outside its protected start and end, in seconds. */
export function createOpenSlot(name, side, minutes, protectedTime) {
  return {
    name,
    side,
    seconds: minutes * MINUTE_SECONDS,
    allowsPois: true,
    protectedStart: MINUTE_SECONDS,
    protectedEnd: MINUTE_SECONDS,
    warningSeconds: 0,
    ...protectedTime,
  };
}

/** A slot without points of information. Its single bell rings `warningSeconds` before the end. */
export function createClosedSlot(name, side, minutes, warningSeconds = MINUTE_SECONDS) {
  return {
    name,
    side,
    seconds: minutes * MINUTE_SECONDS,
    allowsPois: false,
    protectedStart: 0,
    protectedEnd: 0,
    warningSeconds,
  };
}

export function createPrepSlot(prepSeconds) {
  return { ...createClosedSlot('Prep time', null, 0), seconds: prepSeconds, isPrep: true };
}

/** Returns the bells of `slot` in order, each { type, elapsedSeconds }. */
export function listSlotBells(slot) {
  const singleBells = slot.allowsPois
    ? [
        { type: 'poisOpen', elapsedSeconds: slot.protectedStart },
        { type: 'poisClose', elapsedSeconds: slot.seconds - slot.protectedEnd },
      ]
    : [{ type: 'warning', elapsedSeconds: slot.seconds - slot.warningSeconds }];
  return [
    ...singleBells.filter(
      ({ elapsedSeconds }) => elapsedSeconds > 0 && elapsedSeconds < slot.seconds,
    ),
    { type: 'timeUp', elapsedSeconds: slot.seconds },
  ];
}

/** Returns the name of the period that `slot` is in after `elapsedSeconds`. */
export function getSlotPeriod(slot, elapsedSeconds) {
  const remainingSeconds = slot.seconds - elapsedSeconds;
  if (remainingSeconds <= 0) return 'overtime';
  if (slot.allowsPois) {
    if (elapsedSeconds < slot.protectedStart) return 'protectedStart';
    return remainingSeconds <= slot.protectedEnd ? 'protectedEnd' : 'poisOpen';
  }
  if (remainingSeconds <= slot.warningSeconds) return 'warning';
  return slot.isPrep ? 'prep' : 'noPois';
}

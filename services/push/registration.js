import { FORMATS } from '../../domain/facets.js';
import { createTaskQueue } from '../createTaskQueue';
import { readStoredValueOrDefault, writeStoredValue } from '../storage/deviceStorage';

const REGISTRATION_KEY = 'push:registration';

/** `cursor` is the last library version checked, or null while the digest is off. */
export const DEFAULT_REGISTRATION = { formats: FORMATS, cursor: null };

// Each update reads and then writes, so updates run one at a time.
const enqueueUpdate = createTaskQueue();

function isValidRegistration({ formats, cursor }) {
  const hasValidFormats = formats.length > 0 && formats.every((format) => FORMATS.includes(format));
  return hasValidFormats && (cursor === null || Number.isInteger(cursor));
}

/** Resolves to the digest's only stored state, which both the checks and the toggle read. */
export function readRegistration() {
  return readStoredValueOrDefault(REGISTRATION_KEY, DEFAULT_REGISTRATION, isValidRegistration);
}

/** A registration that is already enabled keeps its cursor. */
export function enableRegistration(formats, initialCursor) {
  return enqueueUpdate(async () => {
    const { cursor } = await readRegistration();
    await writeStoredValue(REGISTRATION_KEY, { formats, cursor: cursor ?? initialCursor });
  });
}

/** Keeps the formats, for when the digest is switched on again. */
export function disableRegistration() {
  return enqueueUpdate(async () => {
    const { formats } = await readRegistration();
    await writeStoredValue(REGISTRATION_KEY, { formats, cursor: null });
  });
}

/** Stores `cursor` only if `registration` is still the stored one, and resolves to whether it was. */
export function advanceRegistration(registration, cursor) {
  return enqueueUpdate(async () => {
    const isCurrent = JSON.stringify(await readRegistration()) === JSON.stringify(registration);
    if (isCurrent) await writeStoredValue(REGISTRATION_KEY, { ...registration, cursor });
    return isCurrent;
  });
}

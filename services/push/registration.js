import { createTaskQueue } from '../createTaskQueue';
import { readStoredValueOrDefault, removeStoredValues, writeStoredValue } from '../deviceStorage';

const REGISTRATION_KEY = 'push:registration';

// Each update reads and then writes, so updates run one at a time.
const enqueueUpdate = createTaskQueue();

function isRegistration({ formats, cursor }) {
  return Array.isArray(formats) && Number.isInteger(cursor);
}

/** Resolves to { formats, cursor }, or null. `cursor` is the last library version checked. */
export function readRegistration() {
  return readStoredValueOrDefault(REGISTRATION_KEY, null, isRegistration);
}

/** An existing registration keeps its cursor. */
export function saveRegistration(formats, initialCursor) {
  return enqueueUpdate(async () => {
    const cursor = (await readRegistration())?.cursor ?? initialCursor;
    await writeStoredValue(REGISTRATION_KEY, { formats, cursor });
  });
}

export function removeRegistration() {
  return enqueueUpdate(() => removeStoredValues([REGISTRATION_KEY]));
}

/** Stores `cursor` only if `registration` is still the stored one, and resolves to whether it was. */
export function advanceRegistration(registration, cursor) {
  return enqueueUpdate(async () => {
    const isCurrent = JSON.stringify(await readRegistration()) === JSON.stringify(registration);
    if (isCurrent) await writeStoredValue(REGISTRATION_KEY, { ...registration, cursor });
    return isCurrent;
  });
}

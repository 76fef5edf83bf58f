import { createUuid } from '../createUuid';
import { readStoredValueOrDefault, writeStoredValue } from '../storage/deviceStorage';

const DEVICE_ID_KEY = 'deviceId';

/** Resolves to the random id by which the server counts this device's wrong passwords. */
export async function getDeviceId() {
  const deviceId = await readStoredValueOrDefault(
    DEVICE_ID_KEY,
    createUuid(),
    (value) => typeof value === 'string',
  );
  // Full storage must not prevent a sign-in.
  await writeStoredValue(DEVICE_ID_KEY, deviceId).catch(() => {});
  return deviceId;
}

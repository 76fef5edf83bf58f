import AsyncStorage from '@react-native-async-storage/async-storage';

// Stored beside every value, so that a later release can tell what it has to migrate.
const FORMAT_VERSION = 1;

/** Resolves to the value under `key`, or undefined. Rejects when it is damaged or unreadable. */
export async function readStoredValue(key) {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return undefined;
  const { formatVersion, value } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Stored value "${key}" has unsupported formatVersion ${formatVersion}`);
  }
  return value;
}

/** Reads a value that is safe to lose: `defaultValue` replaces one that is missing or invalid. */
export async function readStoredValueOrDefault(key, defaultValue, isValid) {
  try {
    const value = await readStoredValue(key);
    return value !== undefined && isValid(value) ? value : defaultValue;
  } catch {
    return defaultValue;
  }
}

/** Rejects when the device's storage is full. */
export async function writeStoredValue(key, value) {
  await AsyncStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

export async function removeStoredValues(keys) {
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export async function listStoredKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

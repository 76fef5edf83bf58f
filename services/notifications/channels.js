import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * Creates Android channels, each { id, name, importance: 'DEFAULT' | 'HIGH', ...channel options }.
 * Android fixes a channel's sound and vibration at creation, so a change to them needs a new id.
 */
export async function createNotificationChannels(channels) {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    channels.map(({ id, importance = 'DEFAULT', ...options }) =>
      setNotificationChannelAsync(id, { ...options, importance: AndroidImportance[importance] }),
    ),
  );
}

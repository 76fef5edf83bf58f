import {
  getPermissionsAsync,
  IosAuthorizationStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { createNotificationChannels } from './channels';

const IOS_GRANTED_STATUSES = [IosAuthorizationStatus.PROVISIONAL, IosAuthorizationStatus.EPHEMERAL];

// Android 13 reports status "denied" before the first prompt too, so canAskAgain decides.
function parsePermission({ granted, canAskAgain, ios }) {
  if (granted || IOS_GRANTED_STATUSES.includes(ios?.status)) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Resolves to 'granted', 'requestable' or 'blocked'. The web twin resolves to 'unsupported'. */
export async function readNotificationPermission() {
  return parsePermission(await getPermissionsAsync());
}

/** Shows the system prompt. Android 13 shows it only once one of `channels` exists. */
export async function requestNotificationPermission(channels) {
  await createNotificationChannels(channels);
  return parsePermission(await requestPermissionsAsync());
}

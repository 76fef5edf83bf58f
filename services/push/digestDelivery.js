import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { describeDigest } from '../../domain/digest.js';
import { createNotificationChannels } from '../notifications/channels';
import { DIGEST_CHANNEL } from './digestChannel';

function getDigest(notification) {
  return notification.request.content.data?.digest;
}

// In the foreground only digests show, because the app rings the timer's bells itself.
async function getForegroundBehavior(notification) {
  const isDigest = Boolean(getDigest(notification));
  return {
    shouldShowBanner: isDigest,
    shouldShowList: isDigest,
    shouldPlaySound: false,
    shouldSetBadge: false,
  };
}

export async function presentDigest(digest) {
  await createNotificationChannels([DIGEST_CHANNEL]);
  await scheduleNotificationAsync({
    content: { title: 'New motions', body: describeDigest(digest), data: { digest } },
    trigger: { channelId: DIGEST_CHANNEL.id },
  });
}

/** Calls `handler` for each tap on a digest, including the tap that launched the app. */
export function subscribeToDigests(handler) {
  function handleResponse(response) {
    const digest = response && getDigest(response.notification);
    if (!digest) return;
    clearLastNotificationResponse();
    handler({ digest, isOpened: true });
  }

  setNotificationHandler({ handleNotification: getForegroundBehavior });
  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

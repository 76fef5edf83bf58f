import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { createTaskQueue } from '../../createTaskQueue';
import { createNotificationChannels } from '../../notifications/channels';
import { BELL_CHANNELS } from './bellChannels';

export const CAN_SCHEDULE_BELLS = true;

const IDENTIFIER_PREFIX = 'practice-bell:';
// iOS keeps 64 pending notifications for the whole app.
const MAX_SCHEDULED_BELL_COUNT = 60;

// Serialised, so that a quick return to the app cancels bells that are still being scheduled.
const enqueueTask = createTaskQueue();

function enqueueOperation(operation) {
  enqueueTask(operation).catch((error) => console.warn('Updating scheduled bells failed:', error));
}

function listBellIdentifiers(requests) {
  return requests
    .map((request) => request.identifier)
    .filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX));
}

async function cancelPendingBells() {
  const identifiers = listBellIdentifiers(await getAllScheduledNotificationsAsync());
  await Promise.all(identifiers.map((identifier) => cancelScheduledNotificationAsync(identifier)));
}

async function dismissDeliveredBells() {
  const notifications = await getPresentedNotificationsAsync();
  const identifiers = listBellIdentifiers(notifications.map(({ request }) => request));
  await Promise.all(identifiers.map((identifier) => dismissNotificationAsync(identifier)));
}

function scheduleBell(cue, index, isMuted) {
  const channel = BELL_CHANNELS[isMuted ? 0 : cue.ringCount];
  return scheduleNotificationAsync({
    identifier: IDENTIFIER_PREFIX + index,
    content: {
      title: cue.message,
      body: cue.slotName,
      sound: channel.sound,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: cue.wallTime, channelId: channel.id },
  });
}

/** Replaces the pending bells with one local notification for each of `cues`. */
export function scheduleBells(cues, { isMuted }) {
  enqueueOperation(async () => {
    await cancelPendingBells();
    if (cues.length === 0) return;
    await createNotificationChannels(BELL_CHANNELS);
    await Promise.all(
      cues
        .slice(0, MAX_SCHEDULED_BELL_COUNT)
        .map((cue, index) => scheduleBell(cue, index, isMuted)),
    );
  });
}

/** Removes pending and delivered bells, including those of an earlier launch. */
export function clearScheduledBells() {
  enqueueOperation(() => Promise.all([cancelPendingBells(), dismissDeliveredBells()]));
}

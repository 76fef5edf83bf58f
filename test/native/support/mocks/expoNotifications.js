const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const createSubscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const IosAuthorizationStatus = { PROVISIONAL: 3, EPHEMERAL: 4 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };

export const getPermissionsAsync = jest.fn(async () => GRANTED);
export const requestPermissionsAsync = jest.fn(async () => GRANTED);
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
export const scheduleNotificationAsync = jest.fn(async ({ identifier }) => identifier ?? 'id');
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const cancelScheduledNotificationAsync = jest.fn(async () => {});
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const getPresentedNotificationsAsync = jest.fn(async () => []);
export const dismissNotificationAsync = jest.fn(async () => {});

// A browser cannot schedule a notification. A hidden page rings for as long as its timers run.
export const CAN_SCHEDULE_BELLS = false;

export function scheduleBells() {}

export function clearScheduledBells() {}

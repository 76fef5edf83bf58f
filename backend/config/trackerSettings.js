export const TRACKER_SETTINGS = {};

export const TRACKER_ROUTES = [];

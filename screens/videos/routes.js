export const VIDEO_ROUTES = [];

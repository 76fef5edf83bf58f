export const AI_ROUTES = [];

export const SAVED_ROUTES = [];

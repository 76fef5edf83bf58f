export const CONTRIBUTE_ROUTES = [];

export const MORE_ROUTES = [];

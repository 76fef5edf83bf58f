import createRequiredContext from './createRequiredContext';

/** Holds { api, billing, push }, which an entry point hands to the app. */
export const [ServicesContext, useServices] = createRequiredContext('Services');

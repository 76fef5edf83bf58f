export const ENTITLEMENT_JOBS = [];

export const ACCOUNT_JOBS = [];

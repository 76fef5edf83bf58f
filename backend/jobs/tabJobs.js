export const TAB_JOBS = [];

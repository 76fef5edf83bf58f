export const AI_JOBS = [];

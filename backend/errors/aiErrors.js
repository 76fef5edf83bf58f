import { DAILY_REQUEST_LIMIT } from '../../domain/ai/options.js';
import { ApiError, createRateLimitError } from './apiError.js';

const NOT_COUNTED = 'This did not use one of your requests.';

export function createModelUnavailableError() {
  return new ApiError(503, 'ai_unavailable', `The AI is unavailable just now. ${NOT_COUNTED}`);
}

export function createBadModelAnswerError() {
  return new ApiError(502, 'ai_bad_answer', `The AI gave no usable answer. ${NOT_COUNTED}`);
}

export function createNoNewMotionsError() {
  const message = `The AI only repeated motions from the library or your history. ${NOT_COUNTED}`;
  return new ApiError(502, 'ai_no_new_motions', message);
}

export function createDailyLimitError(resetAt) {
  const message = `You've used today's ${DAILY_REQUEST_LIMIT} AI requests.`;
  return createRateLimitError(message, resetAt, 'daily_limit');
}

export function createRepeatedFailuresError(resetAt) {
  return createRateLimitError('The AI has failed several times, so it is paused for you.', resetAt);
}

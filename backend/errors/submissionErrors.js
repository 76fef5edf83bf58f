import { ApiError } from './apiError.js';

export const ALREADY_IMPORTED_MESSAGE = 'Already in the database';
export const ALREADY_SUBMITTED_MESSAGE = 'You have already sent this tab.';

export function createAlreadyImportedError(tournamentId) {
  return new ApiError(409, 'already_imported', ALREADY_IMPORTED_MESSAGE, {
    field: 'url',
    tournamentId,
  });
}

export function createAlreadySubmittedError() {
  const message = `${ALREADY_SUBMITTED_MESSAGE} Its status is under My submissions.`;
  return new ApiError(409, 'already_submitted', message, { field: 'url' });
}

export function createAmbiguousSiteError(choices) {
  const message = 'That site holds several tournaments. Which one do you mean?';
  return new ApiError(400, 'ambiguous_site', message, { field: 'url', choices });
}

export function createReviewGoneError() {
  return new ApiError(404, 'not_found', 'This tab is no longer waiting for review.');
}

import { ApiError } from './apiError.js';

export function createUnauthenticatedError() {
  return new ApiError(401, 'unauthenticated', 'Please sign in to continue.');
}

export function createModeratorRequiredError() {
  return new ApiError(403, 'forbidden', 'Only moderators can do that.');
}

export function createInvalidCredentialsError() {
  return new ApiError(401, 'invalid_credentials', "That email address and password don't match.");
}

// These two can answer a signed-in client, which takes any 401 for an expired session.
export function createWrongPasswordError() {
  return new ApiError(403, 'wrong_password', "That password isn't right.", { field: 'password' });
}

export function createInvalidCodeError() {
  return new ApiError(400, 'invalid_code', "That code isn't right, or it has expired.", {
    field: 'code',
  });
}

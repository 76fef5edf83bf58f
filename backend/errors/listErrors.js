import { ApiError } from './apiError.js';

export function createListLimitError(message) {
  return new ApiError(409, 'list_limit', message);
}

export function createUnknownShareLinkError() {
  return new ApiError(404, 'not_found', 'This link no longer works. Ask its owner for a new one.');
}

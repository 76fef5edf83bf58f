/** A refusal that reaches the client as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createInvalidInputError(message, field) {
  return new ApiError(400, 'invalid_input', message, { field });
}

export function createNotFoundError(resourceName) {
  return new ApiError(404, 'not_found', `That ${resourceName} was not found.`);
}

export function createTooLargeError() {
  return new ApiError(413, 'too_large', 'That is more than can be sent at once.');
}

export function createRateLimitError(message, resetAt, code = 'rate_limited') {
  return new ApiError(429, code, message, { resetAt });
}

export function createInternalError() {
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function createDatabaseUnavailableError() {
  return new ApiError(503, 'unavailable', 'Crossbench is briefly unavailable. Please try again.');
}

export function createNotConfiguredError(featureName) {
  return new ApiError(503, 'not_configured', `${featureName} is not set up on this server.`);
}

import { createUnauthenticatedError } from '../errors/accountErrors.js';
import {
  ApiError,
  createDatabaseUnavailableError,
  createInternalError,
  createInvalidInputError,
  createTooLargeError,
} from '../errors/apiError.js';
import { isDatabaseUnavailable, isDeletedUserViolation } from '../errors/databaseErrors.js';

function convertToApiError(error, logger) {
  if (error instanceof ApiError) return error;
  // Express and its body parser report malformed requests with a 4xx status.
  if (error.status === 413) return createTooLargeError();
  if (error.status >= 400 && error.status < 500) {
    return createInvalidInputError('The request could not be read.');
  }
  if (isDeletedUserViolation(error)) return createUnauthenticatedError();
  if (isDatabaseUnavailable(error)) {
    logger.warn({ err: error }, 'Database unavailable');
    return createDatabaseUnavailableError();
  }
  logger.error({ err: error }, 'Unhandled error in a request');
  return createInternalError();
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = convertToApiError(error, logger);
    if (details.resetAt) {
      const retryAfterSeconds = Math.ceil((new Date(details.resetAt) - Date.now()) / 1000);
      response.set('Retry-After', String(Math.max(retryAfterSeconds, 1)));
    }
    response.status(status).json({ error: { code, message, ...details } });
  };
}

import {
  createModeratorRequiredError,
  createUnauthenticatedError,
} from '../errors/accountErrors.js';
import { authenticateToken } from '../services/accounts/sessions.js';

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** Sets `request.user` to { id, email, isModerator }, or answers 401. */
export function requireUser({ pool }) {
  return async (request, response, next) => {
    const token = getBearerToken(request);
    request.user = token && (await authenticateToken(pool, token));
    if (!request.user) {
      response.set('WWW-Authenticate', 'Bearer');
      throw createUnauthenticatedError();
    }
    next();
  };
}

function rejectNonModerator(request, response, next) {
  if (!request.user.isModerator) throw createModeratorRequiredError();
  next();
}

/** As requireUser, and answers 403 unless the user is a moderator. */
export function requireModerator(dependencies) {
  return [requireUser(dependencies), rejectNonModerator];
}

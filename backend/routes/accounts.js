import { Router } from 'express';
import {
  deleteAccountSchema,
  requestCodeSchema,
  revokeTokenSchema,
  setPasswordSchema,
  signInSchema,
} from '../../domain/schemas/accounts.js';
import { getBearerToken, requireUser } from '../middleware/authentication.js';
import { getClientNetwork } from '../middleware/clientNetwork.js';
import { parseInput, parseJsonBody } from '../middleware/input.js';
import { deleteSession } from '../models/accounts/sessions.js';
import { deleteAccount, setPassword, signIn } from '../services/accounts/credentials.js';
import { requestCode } from '../services/accounts/emailCodes.js';
import { revokeToken } from '../services/accounts/sessions.js';

function parseAttempt(schema, request) {
  return { ...parseInput(schema, request.body), network: getClientNetwork(request) };
}

export function createAccountRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.post('/auth/code', parseJsonBody(), async (request, response) => {
    await requestCode(dependencies, parseAttempt(requestCodeSchema, request));
    response.status(202).json({});
  });

  router.post('/auth/password', parseJsonBody(), async (request, response) => {
    response.json(await setPassword(pool, parseAttempt(setPasswordSchema, request)));
  });

  router.post('/auth/sign-in', parseJsonBody(), async (request, response) => {
    response.json(await signIn(pool, parseAttempt(signInSchema, request)));
  });

  router.post('/auth/sign-out', requireUser(dependencies), async (request, response) => {
    await revokeToken(pool, getBearerToken(request));
    response.status(204).end();
  });

  // For a device that signed out offline, and has kept only the hash of its token.
  router.post('/auth/revoke', parseJsonBody(), async (request, response) => {
    const { tokenHash } = parseInput(revokeTokenSchema, request.body);
    await deleteSession(pool, Buffer.from(tokenHash, 'hex'));
    response.status(204).end();
  });

  router.get('/me', requireUser(dependencies), (request, response) => {
    response.json(request.user);
  });

  router.delete('/me', requireUser(dependencies), parseJsonBody(), async (request, response) => {
    const { password } = parseInput(deleteAccountSchema, request.body);
    await deleteAccount(pool, { user: request.user, password, token: getBearerToken(request) });
    response.status(204).end();
  });

  return router;
}

import { Router } from 'express';
import { appleNotificationSchema, receiptSchema } from '../../domain/schemas/entitlement.js';
import { requireUser } from '../middleware/authentication.js';
import { parseInput, parseJsonBody } from '../middleware/input.js';
import { findEntitlement } from '../models/entitlement/entitlements.js';
import { acceptAppleNotification, verifyReceipt } from '../services/entitlement/receipts.js';

// A notification nests two signed payloads in a third, each with its certificate chain.
const MAX_NOTIFICATION_KILOBYTES = 128;

export function createEntitlementRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  const signedInOnly = requireUser(dependencies);

  router.get('/entitlement', signedInOnly, async (request, response) => {
    response.json(await findEntitlement(pool, request.user.id));
  });

  router.post('/entitlement/verify', signedInOnly, parseJsonBody(), async (request, response) => {
    await verifyReceipt(dependencies, request.user.id, parseInput(receiptSchema, request.body));
    response.json(await findEntitlement(pool, request.user.id));
  });

  router.post(
    '/entitlement/apple-notifications',
    parseJsonBody(MAX_NOTIFICATION_KILOBYTES),
    async (request, response) => {
      const { signedPayload } = parseInput(appleNotificationSchema, request.body);
      await acceptAppleNotification(dependencies, signedPayload);
      response.status(204).end();
    },
  );

  return router;
}

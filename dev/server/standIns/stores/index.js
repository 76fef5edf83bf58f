import express from 'express';
import { z } from 'zod';
import { createStoreClients } from '../../../../backend/clients/stores/storeClients.js';
import { parseInput } from '../../../../backend/middleware/input.js';
import { startAppStoreStandIn } from './appStore.js';
import { startGooglePlayStandIn } from './googlePlay.js';
import { PRODUCT_IDS } from './products.js';

const orderSchema = z.object({
  store: z.enum(['AppStore', 'GooglePlay']),
  productId: z.enum(PRODUCT_IDS),
  purchaseId: z.string().optional(),
  result: z.enum(['success', 'cancel', 'expiry', 'refund', 'outage']),
});

function sendOutage(request, response) {
  response.sendStatus(503);
}

/** Both stores. `setFault(middleware)` intercepts their requests until it is called with null. */
export async function startStoreStandIn() {
  let fault = null;
  const applyFault = (request, response, next) => (fault ? fault(request, response, next) : next());
  const [appStore, googlePlay] = await Promise.all([
    startAppStoreStandIn(applyFault),
    startGooglePlayStandIn(applyFault),
  ]);

  function setFault(middleware) {
    fault = middleware;
  }

  // The device's side of a purchase. In an outage it succeeds, but the backend cannot confirm it.
  const router = express
    .Router()
    .post('/store/orders', express.json(), async (request, response) => {
      const { store, result, ...order } = parseInput(orderSchema, request.body);
      const isOutage = result === 'outage';
      setFault(isOutage ? sendOutage : null);
      const standIn = store === 'AppStore' ? appStore : googlePlay;
      response.json(
        await standIn.saveSubscription({ ...order, result: isOutage ? 'success' : result }),
      );
    });

  return {
    environment: {
      STORE_PRODUCT_IDS: PRODUCT_IDS.join(','),
      ...appStore.environment,
      ...googlePlay.environment,
    },
    createClients: (settings) =>
      createStoreClients(settings, {
        appleRootFingerprint: appStore.chain.rootFingerprint,
        googleEndpoints: googlePlay.endpoints,
      }),
    router,
    appStore,
    googlePlay,
    setFault,
    close: () => Promise.all([appStore.close(), googlePlay.close()]),
  };
}

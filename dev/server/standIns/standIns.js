import { Router } from 'express';
import { startMailStandIn } from './mail/index.js';
import { startModelStandIn } from './model/index.js';
import { startStoreStandIn } from './stores/index.js';
import { startTabSiteStandIn } from './tabSite/index.js';
import { startVideoHostStandIn } from './videoHost/index.js';

/**
 * Starts every stand-in. Each returns any of: `environment` (settings that point the real client
 * at it), `createClients(settings)`, a `router` served under /dev, `close`, and its own switches.
 */
export async function startStandIns(options) {
  const byName = {
    mail: await startMailStandIn(options),
    model: await startModelStandIn(options),
    stores: await startStoreStandIn(),
    tabSite: await startTabSiteStandIn(options),
    videoHost: await startVideoHostStandIn(),
  };
  const standIns = Object.values(byName);
  const router = Router();
  for (const standIn of standIns) {
    if (standIn.router) router.use(standIn.router);
  }
  return {
    byName,
    router,
    environment: Object.assign({}, ...standIns.map((standIn) => standIn.environment)),
    createClients: (settings) =>
      Object.assign({}, ...standIns.map((standIn) => standIn.createClients?.(settings))),
    close: () => Promise.all(standIns.map((standIn) => standIn.close?.())),
  };
}

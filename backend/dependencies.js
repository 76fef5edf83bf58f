import { createGuardedHttpClient } from './clients/guardedHttp.js';
import { createMailClient } from './clients/mail.js';
import { createModelClient } from './clients/model.js';
import { createStoreClients } from './clients/stores/storeClients.js';
import { createPool } from './models/database.js';

// Frees a connection whose server has stopped answering without closing it, as in a failover.
const QUERY_TIMEOUT_MS = 60_000;

/** Builds what routes, jobs and commands share. A client whose settings are missing is null. */
export function createDependencies(settings, logger, clientOverrides = {}) {
  return {
    settings,
    logger,
    pool: createPool(settings.DATABASE_URL, logger, { queryTimeoutMs: QUERY_TIMEOUT_MS }),
    clients: {
      mail: createMailClient(settings),
      model: createModelClient(settings),
      guardedHttp: createGuardedHttpClient(settings),
      ...createStoreClients(settings),
      ...clientOverrides,
    },
  };
}

export function logUnconfiguredClients({ clients, logger }) {
  for (const [clientName, client] of Object.entries(clients)) {
    if (client === null) {
      logger.warn({ client: clientName }, 'Client has no settings; its routes answer 503');
    }
  }
}

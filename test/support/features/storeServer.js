import { startStoreStandIn } from '../../../dev/server/standIns/stores/index.js';
import { startTestServer } from '../server.js';

/** Starts a test server whose real store clients call the stand-in `stores`. */
export async function startServerWithStores(environment) {
  const stores = await startStoreStandIn();
  const server = await startTestServer({
    environment: { ...stores.environment, ...environment },
    createClients: stores.createClients,
  });
  return {
    ...server,
    stores,
    verifyReceipt: ({ token }, receipt) =>
      server.request('POST', '/entitlement/verify', { token, body: receipt }),
    async getEntitlement({ token }) {
      const { body } = await server.request('GET', '/entitlement', { token });
      return body.entitlement;
    },
    close: () => Promise.all([server.close(), stores.close()]),
  };
}

/** Returns a fault for `stores.setFault` that answers every request but Google's token exchange. */
export function createFault(status, body, headers = {}) {
  return (request, response, next) =>
    request.path === '/token' ? next() : response.status(status).set(headers).send(body);
}

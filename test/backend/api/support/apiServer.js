import { GuardedRequestError } from '../../../../backend/clients/httpGuard.js';
import { runInTransaction } from '../../../../backend/models/database.js';
import { importVideos } from '../../../../backend/services/videos/importVideos.js';
import { startModelStandIn } from '../../../../dev/server/standIns/model/index.js';
import { startStoreStandIn } from '../../../../dev/server/standIns/stores/index.js';
import { startTabSite } from '../../../../dev/server/standIns/tabSite/startTabSite.js';
import { startSilentMailStandIn } from '../../../support/features/mail.js';
import { startTestServer } from '../../../support/server.js';
import {
  addTournament,
  createClientTrusting,
  importLoopbackTab,
} from '../../../support/features/tabs.js';

/** Random text can parse as a host name, so every origin but `siteOrigin` is refused unresolved. */
function createSingleOriginClient(siteOrigin) {
  const client = createClientTrusting(siteOrigin);
  function startSession(limits) {
    const session = client.startSession(limits);
    async function fetchText(url, headers) {
      if (new URL(url).origin === siteOrigin) return session.fetchText(url, headers);
      throw new GuardedRequestError('blocked', `The origin is not siteOrigin=${siteOrigin}`);
    }
    return { fetchText };
  }
  return { startSession };
}

/** Starts a test server with every client on a stand-in, one imported tab and one video. */
export async function startApiServer() {
  const mail = await startSilentMailStandIn();
  const model = await startModelStandIn();
  const stores = await startStoreStandIn();
  const site = await startTabSite();
  const server = await startTestServer({
    environment: {
      ...mail.environment,
      ...model.environment,
      ...stores.environment,
    },
    createClients: (settings) => ({
      ...stores.createClients(settings),
      guardedHttp: createSingleOriginClient(site.origin),
    }),
  });
  const { url } = addTournament(site, { name: `Harbour Open ${new Date().getFullYear()}` });
  await importLoopbackTab(server, url, { level: 'Open' });
  const records = [{ address: `${site.origin}/final.mp4` }];
  await runInTransaction(server.pool, (client) =>
    importVideos(client, { sourceName: 'Videos', records }),
  );
  await server.library.refresh();

  const close = () => Promise.all([server, mail, model, stores, site].map((part) => part.close()));
  return { ...server, mail, stores, site, close };
}

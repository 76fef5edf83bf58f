import { createGuardedHttpClient } from '../../backend/clients/guardedHttp.js';
import { readTab } from '../../backend/importers/tabbycat/readTab.js';
import { runInTransaction } from '../../backend/models/database.js';
import { importTab } from '../../backend/services/tabs/importTab.js';
import { parseTabAddress } from '../../domain/tabs/tabAddress.js';

export function createClientTrusting(...trustedOrigins) {
  return createGuardedHttpClient(
    {},
    { isTrustedOrigin: (origin) => trustedOrigins.includes(origin) },
  );
}

/** Reads the tab at `url`, on a loopback server that the test started. */
export function readLoopbackTab(url) {
  const address = parseTabAddress(url);
  return readTab(createClientTrusting(address.origin), address);
}

/** Imports the tab at `url` as the operator would. `corrections` are such as { level: 'Open' }. */
export async function importLoopbackTab({ pool }, url, corrections) {
  const tab = await readLoopbackTab(url);
  return runInTransaction(pool, (client) => importTab(client, tab, { corrections }));
}

import { createGuardedHttpClient } from '../../../backend/clients/guardedHttp.js';
import { readTab } from '../../../backend/importers/tabbycat/readTab.js';
import { runInTransaction } from '../../../backend/models/database.js';
import { importTab } from '../../../backend/services/tabs/importTab.js';
import { generateTournament } from '../../../dev/server/standIns/tabSite/generateTournament.js';
import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';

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

/**
 * Adds a generated tournament to a site from startTabSite. The result also has its `url`, and
 * `replacePage(path, status, body)`, which returns the function that restores the page.
 */
export function addTournament(site, options) {
  const tournament = generateTournament({ slug: `cup-${site.tournaments.length}-tab`, ...options });
  site.tournaments.push(tournament);
  const url = site.getTabUrl(tournament);
  function replacePage(path, status, body) {
    const { pathname } = new URL(path, url);
    site.handlersByPath.set(pathname, (request, response) => response.status(status).send(body));
    return () => site.handlersByPath.delete(pathname);
  }
  return Object.assign(tournament, { url, replacePage });
}

/** Hides a generated round's motions and results. Returns the function that releases them. */
export function withholdRound(round) {
  Object.assign(round, { isMotionReleased: false, isResultPublic: false });
  return () => Object.assign(round, { isMotionReleased: true, isResultPublic: true });
}

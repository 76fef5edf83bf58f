import { createGuardedHttpClient } from '../../backend/clients/guardedHttp.js';
import { readTab } from '../../backend/importers/tabbycat/readTab.js';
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

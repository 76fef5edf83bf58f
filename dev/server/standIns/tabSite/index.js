import { createGuardedHttpClient } from '../../../../backend/clients/guardedHttp.js';
import { OperatorError } from '../../../../backend/errors/operatorError.js';
import { generateSampleTournaments } from './sampleTournaments.js';
import { startTabSite } from './startTabSite.js';

// A tab is identified by its address, so the port stays the same between runs while it is free.
const PREFERRED_PORT = 8090;

async function startOnPort(tournaments, port) {
  try {
    return await startTabSite(tournaments, port);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    return startTabSite(tournaments);
  }
}

export async function startTabSiteStandIn({ environment, print }) {
  const tournaments = generateSampleTournaments();
  const site = await startOnPort(tournaments, environment.PORT === '0' ? 0 : PREFERRED_PORT);
  const contributableUrl = site.getTabUrl(tournaments.at(-1));
  print(`A sample tab to paste into Contribute: ${contributableUrl}`);

  const isTrustedOrigin = (origin) => origin === site.origin;
  return {
    ...site,
    contributableUrl,
    seededTournaments: tournaments.slice(0, -1),
    createClients: (settings) => ({
      guardedHttp: createGuardedHttpClient(settings, { isTrustedOrigin }),
    }),
  };
}

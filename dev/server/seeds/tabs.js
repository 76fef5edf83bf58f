import { readTab } from '../../../backend/importers/tabbycat/readTab.js';
import { runInTransaction } from '../../../backend/models/database.js';
import { importTab } from '../../../backend/services/tabs/importTab.js';
import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';

/** Imports the stand-in site's tabs through the real reader, except the one left to contribute. */
export async function seedTabs({ pool, clients }, { standIns: { tabSite } }) {
  for (const tournament of tabSite.seededTournaments) {
    const tab = await readTab(clients.guardedHttp, parseTabAddress(tabSite.getTabUrl(tournament)));
    const { level, region } = tournament;
    await runInTransaction(pool, (client) =>
      importTab(client, tab, {
        sourceName: 'Sample tabs',
        credit: 'Generated for Crossbench. The people and their results are invented.',
        corrections: { level, region },
      }),
    );
  }
}

import { runInTransaction } from '../../../backend/models/database.js';
import { importMotions } from '../../../backend/services/import/importMotions.js';

/** Imports `records` in one transaction. `options` are those of importMotions. */
export function importRecords(pool, records, options) {
  return runInTransaction(pool, (client) =>
    importMotions(client, { sourceName: 'Test collection', records, ...options }),
  );
}

/** Imports `records`, refreshes the server's catalogue and returns the placements. */
export async function addMotions(server, records, options) {
  const { placements } = await importRecords(server.pool, records, options);
  await server.library.refresh();
  return placements;
}

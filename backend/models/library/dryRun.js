import { runInTransaction } from '../database.js';

/** Runs `callback(client)` in a transaction, undoes its writes and returns its result. */
export function runWithRollback(pool, callback) {
  return runInTransaction(pool, async (client) => {
    await client.query('SAVEPOINT dry_run');
    const result = await callback(client);
    await client.query('ROLLBACK TO SAVEPOINT dry_run');
    return result;
  });
}

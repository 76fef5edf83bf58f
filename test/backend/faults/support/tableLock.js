import { waitUntil } from '../../../support/waitUntil.js';

/** Blocks writes to `tableName`, which pauses another process at a known step of its work. */
export async function lockTable(pool, tableName) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  async function findWriterPid() {
    const { rows } = await pool.query(
      'SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))',
      [client.processID],
    );
    return rows[0]?.pid;
  }
  async function release() {
    await client.query('ROLLBACK');
    client.release();
  }
  return { waitForWriter: () => waitUntil(findWriterPid), release };
}

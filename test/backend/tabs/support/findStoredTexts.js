/** Returns every row of every table, the job queue's included, as one JSON text. */
async function dumpDatabase(pool) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const results = await Promise.all(tables.map(({ name }) => pool.query(`SELECT * FROM ${name}`)));
  return JSON.stringify(results.map(({ rows }) => rows));
}

/** Returns those of `texts` that occur in the server's database or log. */
export async function findStoredTexts({ pool, logLines }, texts) {
  const storedText = (await dumpDatabase(pool)) + logLines.join('');
  return texts.filter((text) => storedText.includes(JSON.stringify(text).slice(1, -1)));
}

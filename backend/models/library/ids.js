/** Takes `count` ids from the sequence of `tableName`, so that rows can refer to unsaved rows. */
export async function reserveIds(database, tableName, count) {
  const { rows } = await database.query(
    `SELECT nextval(sequence) AS id
     FROM to_regclass(pg_get_serial_sequence($1, 'id')) AS sequence, generate_series(1, $2)`,
    [tableName, count],
  );
  return rows.map(({ id }) => id);
}

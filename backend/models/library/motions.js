export async function saveMotion(client, { sourceName, credit, tournament, motion, version }) {
  const { rows } = await client.query(
    `WITH source AS (
       INSERT INTO sources (name, credit) VALUES ($1, $2)
       ON CONFLICT (name) DO UPDATE SET credit = coalesce($2, sources.credit) RETURNING id
     ), old_tournament AS (
       SELECT id FROM tournaments WHERE id = $15 OR (name = $3 AND year IS NOT DISTINCT FROM $4) LIMIT 1
     ), new_tournament AS (
       INSERT INTO tournaments (name, year, format, level, region)
       SELECT $3, $4, $5, $6, $7 WHERE NOT EXISTS (TABLE old_tournament) RETURNING id
     ), tournament AS (TABLE old_tournament UNION TABLE new_tournament
     ), old_motion AS (
       SELECT id FROM motions WHERE tournament_id = (TABLE tournament) AND round_label = $8 AND text = $10
     ), new_motion AS (
       INSERT INTO motions (tournament_id, round_label, round_order, text, infoslide, topics, results, added_version)
       SELECT id, $8, $9, $10, $11, $12, $13, $14 FROM tournament WHERE NOT EXISTS (TABLE old_motion) RETURNING id
     ), motion AS (TABLE old_motion UNION TABLE new_motion
     ), link AS (
       INSERT INTO motion_sources SELECT motion.id, source.id FROM motion, source ON CONFLICT DO NOTHING
     )
     SELECT motion.id AS "motionId", tournament.id AS "tournamentId", EXISTS (TABLE new_motion) AS "isNew"
     FROM motion, tournament`,
    [
      sourceName,
      credit,
      tournament.name,
      tournament.year,
      tournament.format,
      tournament.level,
      tournament.region,
      motion.roundLabel,
      motion.roundOrder,
      motion.text,
      motion.infoslide,
      motion.topics ?? [],
      motion.results,
      version,
      tournament.id,
    ],
  );
  return rows[0];
}

const SELECT_SERIALIZED_MOTIONS = `SELECT * FROM json_to_recordset($1) AS motion (id bigint,
  "tournamentId" bigint, "roundLabel" text, "roundOrder" integer, text text, infoslide text,
  topics text[], "hasSourceTopics" boolean, results jsonb, "recordKeys" text[])`;

function serializeMotions(motions) {
  return JSON.stringify(
    motions.map((motion) => ({
      id: motion.id,
      tournamentId: motion.tournament.id,
      roundLabel: motion.roundLabel,
      roundOrder: motion.roundOrder,
      text: motion.text,
      infoslide: motion.infoslide,
      topics: motion.topics,
      hasSourceTopics: motion.hasSourceTopics,
      results: motion.results,
      recordKeys: motion.recordKeys,
    })),
  );
}

/** Returns the motions of `tournamentIds`, each with the `recordKeys` that `sourceId` gave it. */
export async function findTournamentMotions(database, tournamentIds, sourceId) {
  const { rows } = await database.query(
    `SELECT id, tournament_id AS "tournamentId", round_label AS "roundLabel",
            round_order AS "roundOrder", text, infoslide, to_json(topics) AS topics,
            has_source_topics AS "hasSourceTopics", results,
            coalesce(to_json(record_keys), '[]') AS "recordKeys"
     FROM motions
     LEFT JOIN motion_sources ON motion_id = id AND source_id = $2
     WHERE tournament_id = ANY ($1)
     ORDER BY id`,
    [tournamentIds, sourceId],
  );
  return rows;
}

export async function insertMotions(database, motions, { sourceId, version }) {
  await database.query(
    `WITH motion AS (${SELECT_SERIALIZED_MOTIONS}),
     inserted AS (
       INSERT INTO motions (id, tournament_id, round_label, round_order, text, infoslide, topics,
                            has_source_topics, results, added_version)
       SELECT id, "tournamentId", "roundLabel", "roundOrder", text, infoslide, topics,
              "hasSourceTopics", results, $3
       FROM motion
     )
     INSERT INTO motion_sources (motion_id, source_id, record_keys)
     SELECT id, $2, "recordKeys" FROM motion`,
    [serializeMotions(motions), sourceId, version],
  );
}

export async function updateMotions(database, motions, { sourceId }) {
  await database.query(
    `WITH motion AS (${SELECT_SERIALIZED_MOTIONS}),
     updated AS (
       UPDATE motions
       SET round_label = "roundLabel", round_order = "roundOrder", text = motion.text,
           infoslide = motion.infoslide, topics = motion.topics,
           has_source_topics = "hasSourceTopics", results = motion.results
       FROM motion WHERE motions.id = motion.id
     )
     INSERT INTO motion_sources (motion_id, source_id, record_keys)
     SELECT id, $2, "recordKeys" FROM motion
     ON CONFLICT (motion_id, source_id) DO UPDATE SET record_keys = excluded.record_keys`,
    [serializeMotions(motions), sourceId],
  );
}

/** Deletes the motions that no source but `sourceId` supplied, and returns their number. */
export async function deleteExclusiveMotions(database, sourceId) {
  const { rowCount } = await database.query(
    `DELETE FROM motions
     WHERE id IN (SELECT motion_id FROM motion_sources GROUP BY motion_id HAVING every(source_id = $1))`,
    [sourceId],
  );
  return rowCount;
}

/**
 * Deletes the entries of `appearanceIds` in `sequences` that are not among `currentEntries`.
 * Returns the set of appearance ids affected.
 */
export async function deleteStaleEntries(database, { appearanceIds, sequences, currentEntries }) {
  const { rows } = await database.query(
    `DELETE FROM round_entries
     WHERE appearance_id = ANY ($1) AND sequence = ANY ($2)
       AND (appearance_id, sequence) NOT IN (SELECT * FROM unnest($3::bigint[], $4::integer[]))
     RETURNING appearance_id`,
    [
      appearanceIds,
      sequences,
      currentEntries.map((entry) => entry.appearanceId),
      currentEntries.map((entry) => entry.sequence),
    ],
  );
  return new Set(rows.map((row) => row.appearance_id));
}

/** Upserts `entries`. A stored entry keeps the position, result, room and motion that they lack. */
export async function saveRoundEntries(database, entries) {
  await database.query(
    `INSERT INTO round_entries AS stored (appearance_id, sequence, round_label, is_outround, role,
       position, result, is_bye_win, speaks, has_participated, debate_index, motion_id)
     SELECT * FROM json_to_recordset($1) AS entry ("appearanceId" bigint, sequence integer,
       "roundLabel" text, "isOutround" boolean, role text, position text, result text,
       "isByeWin" boolean, speaks double precision, "hasParticipated" boolean,
       "debateIndex" integer, "motionId" bigint)
     ON CONFLICT (appearance_id, sequence) DO UPDATE
     SET round_label = excluded.round_label, is_outround = excluded.is_outround,
         role = excluded.role, speaks = excluded.speaks, is_bye_win = excluded.is_bye_win,
         has_participated = excluded.has_participated,
         position = coalesce(excluded.position, stored.position),
         result = coalesce(excluded.result, stored.result),
         debate_index = coalesce(excluded.debate_index, stored.debate_index),
         motion_id = coalesce(excluded.motion_id, stored.motion_id)
     -- Without its result, a score awarded for a bye would be taken for a speech.
     WHERE excluded.result IS NOT NULL OR stored.result IS DISTINCT FROM 'Bye'`,
    [JSON.stringify(entries)],
  );
}

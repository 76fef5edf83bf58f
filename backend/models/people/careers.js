import { NEWEST_TOURNAMENT_FIRST } from './appearances.js';

const TOURNAMENT_FIELDS = `tournaments.id AS "tournamentId", tournaments.name AS "tournamentName",
  tournaments.year, tournaments.format`;

/** Returns a person's appearances, newest first, each with its `entries` in round order. */
export async function findCareer(database, personId) {
  const { rows } = await database.query(
    `SELECT appearances.id, ${TOURNAMENT_FIELDS}, role, team, institution,
            speaker_rank AS "speakerRank", speaker_count AS "speakerCount",
            (SELECT coalesce(json_agg(json_build_object(
                      'appearanceId', appearance_id::text, 'tournamentId', tournaments.id::text,
                      'roundLabel', entry.round_label, 'isOutround', is_outround,
                      'role', entry.role, 'position', coalesce(position, ''),
                      'result', coalesce(result, ''), 'isByeWin', is_bye_win, 'speaks', speaks,
                      'hasParticipated', has_participated, 'motionId', motion_id::text,
                      'motionText', motions.text, 'topics', coalesce(topics, '{}')
                    ) ORDER BY sequence), '[]')
             FROM round_entries AS entry LEFT JOIN motions ON motions.id = motion_id
             WHERE appearance_id = appearances.id) AS entries
     FROM appearances JOIN tournaments ON tournaments.id = tournament_id
     WHERE person_id = $1
     ORDER BY ${NEWEST_TOURNAMENT_FIRST}, appearances.id`,
    [personId],
  );
  return rows;
}

function selectMeetingSide(entryAlias) {
  return `json_build_object('position', coalesce(${entryAlias}.position, ''),
    'result', coalesce(${entryAlias}.result, ''), 'speaks', ${entryAlias}.speaks)`;
}

/** Returns the rounds in which both people spoke in one room, as opponents or as teammates. */
export async function findMeetings(database, personId, otherPersonId) {
  const { rows } = await database.query(
    `SELECT own.id || '-' || entry.sequence AS id, ${TOURNAMENT_FIELDS},
            entry.round_label AS "roundLabel", entry.motion_id AS "motionId",
            motions.text AS "motionText",
            own.team = other.team AND entry.position IS NOT DISTINCT FROM other_entry.position
              AS "isSameTeam",
            json_build_array(${selectMeetingSide('entry')}, ${selectMeetingSide('other_entry')})
              AS sides
     FROM appearances AS own
     JOIN appearances AS other USING (tournament_id, source_id, role)
     JOIN tournaments ON tournaments.id = own.tournament_id
     JOIN round_entries AS entry ON entry.appearance_id = own.id
     JOIN round_entries AS other_entry ON other_entry.appearance_id = other.id
       AND other_entry.sequence = entry.sequence AND other_entry.debate_index = entry.debate_index
     LEFT JOIN motions ON motions.id = entry.motion_id
     WHERE own.person_id = $1 AND other.person_id = $2 AND own.id <> other.id
       AND own.role = 'Debater' AND entry.has_participated AND other_entry.has_participated
     ORDER BY ${NEWEST_TOURNAMENT_FIRST}, entry.sequence DESC`,
    [personId, otherPersonId],
  );
  return rows;
}

import { buildIdIndex } from './idIndex.js';
import { Bitset } from './rowSets/bitset.js';

function createMotion(row, tournament) {
  return {
    id: row.id,
    text: row.text,
    infoslide: row.infoslide,
    tournamentId: tournament.id,
    tournamentName: tournament.name,
    roundLabel: row.roundLabel,
    roundOrder: row.roundOrder,
    format: tournament.format,
    topicTypes: row.topics,
    region: tournament.region,
    level: tournament.level,
    year: tournament.year,
    source: 'Tab',
  };
}

/** Builds the motions of `snapshot` and their lookups. `motions[i]` comes from `rows[i]`. */
export async function buildMotionTable({ tournaments, motions: rows }, slicer) {
  const findTournamentIndex = await buildIdIndex(tournaments, slicer);
  const findMotionIndex = await buildIdIndex(rows, slicer);

  const motions = [];
  const allRows = new Bitset(rows.length);
  await slicer.forEach(rows, (row, index) => {
    motions.push(createMotion(row, tournaments[findTournamentIndex(row.tournamentId)]));
    allRows.add(index);
  });
  return { rows, motions, allRows, findMotionIndex, findTournamentIndex };
}

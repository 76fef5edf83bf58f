const TOURNAMENT_FIELDS = [
  'tournament',
  'year',
  'date',
  'format',
  'level',
  'region',
  'circuit',
  'country',
  'city',
];

// A column that merely lacks some values is mostly filled, or repeats a value on adjacent rows.
function isGroupedField(records, field) {
  const values = records
    .filter(({ row }, index) => row !== records[index - 1]?.row)
    .map((record) => record[field]);
  return (
    Boolean(values[0]) &&
    values.filter(Boolean).length < values.length / 2 &&
    values.every((value, index) => !value || value !== values[index - 1])
  );
}

/** Completes `records` of a table that names each tournament on its first row only. */
export function fillGroupedTournaments(records) {
  if (!isGroupedField(records, 'tournament')) return;
  records.forEach((record, index) => {
    if (record.tournament) return;
    for (const field of TOURNAMENT_FIELDS) record[field] ??= records[index - 1][field];
  });
}

/** Completes `records` of a table that names each round on its first row only. */
export function fillGroupedRounds(records) {
  if (!isGroupedField(records, 'round')) return;
  records.forEach((record, index) => {
    const previousRecord = records[index - 1];
    if (previousRecord?.tournament === record.tournament) record.round ??= previousRecord?.round;
  });
}

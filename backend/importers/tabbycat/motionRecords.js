/** Returns the motions of `tab` as the records that every importer gives, in round order. */
export function createMotionRecords({ name, year, date, format, rounds }) {
  return rounds.flatMap((round) =>
    round.motions.map((motion) => ({
      ...motion,
      tournament: name,
      year,
      date,
      format,
      round: round.name,
      roundOrder: round.sequence,
    })),
  );
}

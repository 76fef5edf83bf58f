function hasSharedInstitution(leftKeys, rightKeys) {
  return leftKeys.some((key) => rightKeys.includes(key));
}

/** Whether both institutions are known, and differ in both name and code. */
export function hasInstitutionConflict(leftKeys, rightKeys) {
  return leftKeys.length > 0 && rightKeys.length > 0 && !hasSharedInstitution(leftKeys, rightKeys);
}

/** Returns the one candidate that `subject` can be. A shared institution outranks an unknown one. */
function findUniqueMatch(subject, candidates) {
  const compatibleCandidates = candidates.filter(
    (candidate) => !hasInstitutionConflict(subject.institutionKeys, candidate.institutionKeys),
  );
  const confirmedCandidates = compatibleCandidates.filter((candidate) =>
    hasSharedInstitution(subject.institutionKeys, candidate.institutionKeys),
  );
  const matches = confirmedCandidates.length > 0 ? confirmedCandidates : compatibleCandidates;
  return matches.length === 1 ? matches[0] : null;
}

/**
 * Returns the person, or null for a new record, for each of one tournament's `participants`.
 * All `participants` and `people` have the same name, and each has `institutionKeys`.
 * A match must be unique in both directions.
 */
export function matchNamesakes(participants, people) {
  return participants.map((participant) => {
    const person = findUniqueMatch(participant, people);
    return person && findUniqueMatch(person, participants) === participant ? person : null;
  });
}

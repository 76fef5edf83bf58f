function findRepeatedNames(teams) {
  const names = teams.map(({ name }) => name).sort();
  return names.filter((name, index) => name === names[index + 1]);
}

/**
 * Returns `getTeamKey(name, siteId)`, which identifies a team across pages. Teams can share a short
 * name, and a page gives `siteId` only when record pages are public. Without it, their key is null.
 */
export function createTeamKeyLookup(pages, rounds) {
  const teamLists = [
    pages.teams.content?.teams ?? [],
    ...rounds.map(({ debates }) => debates.flatMap(({ teams }) => teams)),
  ];
  const sharedNames = new Set(teamLists.flatMap(findRepeatedNames));
  return function getTeamKey(name, siteId) {
    if (!sharedNames.has(name)) return name;
    return siteId ? `${name}\n${siteId}` : null;
  };
}

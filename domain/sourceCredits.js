/** Returns [{ credit, sources }] in the order of `sources`, with the uncredited ones last. */
export function groupSourcesByCredit(sources) {
  const credits = new Set(sources.map(({ credit }) => credit).filter(Boolean));
  return [...credits, null]
    .map((credit) => ({ credit, sources: sources.filter((source) => source.credit === credit) }))
    .filter((group) => group.sources.length > 0);
}

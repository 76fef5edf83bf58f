/** A reply from the page cache counts as fresh, so reconnecting has to refetch regardless. */
export function buildLibraryQueryOptions(...keyParts) {
  return { queryKey: ['library', ...keyParts], refetchOnReconnect: 'always' };
}

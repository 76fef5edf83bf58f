function hasLiveReply({ state: { data } }) {
  const replies = data?.pages ?? [data];
  return replies.every((reply) => reply !== undefined && !reply?.isCached);
}

/** Reconnecting refetches what failed or came from the page cache, even while it counts as fresh. */
export function buildLibraryQueryOptions(...keyParts) {
  return {
    queryKey: ['library', ...keyParts],
    refetchOnReconnect: (query) => (hasLiveReply(query) ? false : 'always'),
  };
}

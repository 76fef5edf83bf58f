import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useLibrary } from '../../context/LibraryContext';
import usePagedQuery from '../usePagedQuery';
import { buildLibraryQueryOptions } from './libraryQueryOptions';

/** Pages of motions for `motionQuery`: newest first, or shuffled when it has a `seed`. */
export default function useMotionFeed(motionQuery) {
  const library = useLibrary();
  const fetchMotions = motionQuery.seed ? library.sampleMotions : library.searchMotions;
  const query = usePagedQuery({
    ...buildLibraryQueryOptions('motions', motionQuery),
    fetchPage: (page) => fetchMotions({ ...motionQuery, page }),
  });
  const { data: suggestions } = useQuery({
    ...buildLibraryQueryOptions('suggestions', motionQuery),
    queryFn: () => (motionQuery.q ? library.suggestSearches(motionQuery) : null),
    placeholderData: keepPreviousData,
  });

  const queryClient = useQueryClient();
  const refetchLibrary = useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['library'] }),
    [queryClient],
  );

  const pages = query.data?.pages ?? [];
  return {
    ...query,
    suggestions,
    refetchLibrary,
    highlight: pages[0]?.highlight,
    isCached: pages.some((page) => page.isCached),
  };
}

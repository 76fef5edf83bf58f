import { useLibrary } from '../../context/LibraryContext';
import usePagedQuery from '../usePagedQuery';
import { buildLibraryQueryOptions } from './libraryQueryOptions';

/** Pages of motions for `motionQuery`: newest first, or shuffled when it has a `seed`. */
export default function useMotionFeed(motionQuery) {
  const library = useLibrary();

  async function fetchPage(page) {
    const fetchMotions = motionQuery.seed ? library.sampleMotions : library.searchMotions;
    const needsSuggestions = page === 1 && Boolean(motionQuery.q);
    // Fetched together so that suggestions never push down results that are already on screen.
    const [motions, suggestions] = await Promise.all([
      fetchMotions({ ...motionQuery, page }),
      needsSuggestions ? library.suggestSearches(motionQuery).catch(() => null) : null,
    ]);
    return { ...motions, suggestions };
  }

  const query = usePagedQuery({ ...buildLibraryQueryOptions('motions', motionQuery), fetchPage });
  const pages = query.data?.pages ?? [];
  return {
    ...query,
    highlight: pages[0]?.highlight,
    suggestions: pages[0]?.suggestions,
    isCached: pages.some((page) => page.isCached),
  };
}

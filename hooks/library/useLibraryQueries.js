import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLibrary } from '../../context/LibraryContext';
import usePagedQuery from '../usePagedQuery';
import { buildLibraryQueryOptions } from './libraryQueryOptions';

export function useLibrarySummary() {
  const library = useLibrary();
  return useQuery({ ...buildLibraryQueryOptions('summary'), queryFn: () => library.getSummary() });
}

export function useFacetCounts(motionQuery) {
  const library = useLibrary();
  return useQuery({
    ...buildLibraryQueryOptions('facets', motionQuery),
    queryFn: () => library.countFacets(motionQuery),
    placeholderData: keepPreviousData,
  });
}

export function useMotionDetail(motionId) {
  const library = useLibrary();
  return useQuery({
    ...buildLibraryQueryOptions('motion', motionId),
    queryFn: () => library.getMotionDetail(motionId),
  });
}

export function useTournamentSearch(searchText) {
  const library = useLibrary();
  return usePagedQuery({
    ...buildLibraryQueryOptions('tournaments', searchText),
    fetchPage: (page) => library.searchTournaments({ q: searchText, page }),
  });
}

export function useTournamentRounds(tournamentId) {
  const library = useLibrary();
  return useQuery({
    ...buildLibraryQueryOptions('rounds', tournamentId),
    queryFn: () => library.listRounds(tournamentId),
  });
}

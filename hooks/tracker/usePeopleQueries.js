import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import usePagedQuery from '../usePagedQuery';
import useTrackerKey from './useTrackerKey';

export function usePeopleSearch(searchText, role) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...useTrackerKey(), 'people', searchText, role],
    fetchPage: (page) =>
      api.request('GET', '/people', {
        query: { q: searchText, role, page, platform: Platform.OS },
      }),
    enabled: searchText !== '',
  });
}

function usePersonQuery(pathSegments) {
  const { api } = useServices();
  const path = `/people/${pathSegments.map(encodeURIComponent).join('/')}`;
  const query = useQuery({
    queryKey: [...useTrackerKey(), path],
    queryFn: () => api.request('GET', path, { query: { platform: Platform.OS } }),
  });
  // After a 404, the cached data is the record of a person who has been removed.
  return query.error?.status === 404 ? { ...query, data: undefined } : query;
}

export function usePersonStats(personId) {
  return usePersonQuery([personId, 'stats']);
}

export function useMeetings(personId, otherPersonId) {
  return usePersonQuery([personId, 'meetings', otherPersonId]);
}

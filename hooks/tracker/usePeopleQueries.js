import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import usePagedQuery from '../usePagedQuery';

/** The prefix of every query that a settled record request can make stale. */
export function useTrackerKey() {
  return ['account', useSession().user?.id, 'tracker'];
}

function useTrackerResource(path, query) {
  const { api } = useServices();
  return {
    queryKey: [...useTrackerKey(), path, query],
    fetchPage: (page) =>
      api.request('GET', path, { query: { ...query, page, platform: Platform.OS } }),
  };
}

export function usePeopleSearch(searchText, role) {
  const resource = useTrackerResource('/people', { q: searchText, role });
  return usePagedQuery({ ...resource, enabled: searchText !== '' });
}

function usePersonQuery(pathSegments) {
  const path = `/people/${pathSegments.map(encodeURIComponent).join('/')}`;
  const { queryKey, fetchPage } = useTrackerResource(path);
  return useQuery({ queryKey, queryFn: () => fetchPage() });
}

export function usePersonStats(personId) {
  return usePersonQuery([personId, 'stats']);
}

export function useMeetings(personId, otherPersonId) {
  return usePersonQuery([personId, 'meetings', otherPersonId]);
}

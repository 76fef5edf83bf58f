import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { isSearchable } from '../../domain/catalogue/limits.js';
import useExclusiveMutation from '../useExclusiveMutation';
import usePagedQuery from '../usePagedQuery';
import { useTrackerKey } from './usePeopleQueries';

export function useSubmitRecordRequest() {
  const { api } = useServices();
  return useExclusiveMutation({
    mutationFn: (body) => api.request('POST', '/record-requests', { body }),
  });
}

export function useRecordRequests() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...useTrackerKey(), 'recordRequests'],
    fetchPage: (page) => api.request('GET', '/record-requests', { query: { page } }),
    staleTime: 0,
  });
}

export function useRecordSearch(searchText) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...useTrackerKey(), 'recordSearch', searchText],
    fetchPage: (page) =>
      api.request('GET', '/record-requests/people', { query: { q: searchText, page } }),
    enabled: isSearchable(searchText),
  });
}

export function useSettleRecordRequest(requestId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = useTrackerKey();
  return useMutation({
    mutationFn: (body) => api.request('POST', `/record-requests/${requestId}/decision`, { body }),
    // Also after a failure, since another moderator may have settled the request first.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { isSearchable } from '../../domain/catalogue/limits.js';
import useModerationDecision from '../moderation/useModerationDecision';
import useExclusiveMutation from '../useExclusiveMutation';
import usePagedQuery from '../usePagedQuery';
import useTrackerKey from './useTrackerKey';

const SUCCESS_MESSAGES = {
  remove: 'Removed from the Tracker',
  correct: 'Correction saved',
  close: 'Request closed',
};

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

/** Pages through the queue for `requestId`. `data` is the request, or null once it is settled. */
export function useRecordRequest(requestId) {
  const query = useRecordRequests();
  const { items, hasNextPage, isSuccess, isFetching, fetchNextPage } = query;
  const request = items.find(({ id }) => id === requestId);
  const isMissing = !request && isSuccess && !isFetching;
  useEffect(() => {
    if (isMissing && hasNextPage) fetchNextPage();
  }, [isMissing, hasNextPage, fetchNextPage, items.length]);
  return { ...query, data: isMissing && !hasNextPage ? null : request };
}

export function useRecordSearch(searchText) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...useTrackerKey(), 'recordSearch', searchText],
    fetchPage: (page) =>
      api.request('GET', '/record-requests/people', { query: { q: searchText, page } }),
    enabled: isSearchable(searchText),
    // A record ticked among the previous search's results would stay selected after they go.
    placeholderData: undefined,
  });
}

export function useSettleRecordRequest(requestId) {
  const { api } = useServices();
  return useModerationDecision({
    mutationFn: (body) => api.request('POST', `/record-requests/${requestId}/decision`, { body }),
    queryKey: useTrackerKey(),
    successMessages: SUCCESS_MESSAGES,
  });
}

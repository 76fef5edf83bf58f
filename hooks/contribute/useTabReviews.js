import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import useModerationDecision from '../moderation/useModerationDecision';
import usePagedQuery from '../usePagedQuery';

const SUCCESS_MESSAGES = {
  approve: 'Approved. The tab is published.',
  reject: 'Rejected. Nothing was published.',
};

function useQueueKey() {
  return ['account', useSession().user.id, 'tabReviewQueue'];
}

export function useReviewQueue() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: useQueueKey(),
    fetchPage: (page) => api.request('GET', '/tab-reviews', { query: { page } }),
    staleTime: 0,
  });
}

export function useTabReview(reviewId) {
  const { api } = useServices();
  const { user } = useSession();
  return useQuery({
    queryKey: ['account', user.id, 'tabReview', reviewId],
    queryFn: () => api.request('GET', `/tab-reviews/${encodeURIComponent(reviewId)}`),
    // A decided review must not reappear from the cache.
    gcTime: 0,
  });
}

/** The mutation takes { action: 'approve' | 'reject', body }. */
export function useReviewDecision(reviewId) {
  const { api } = useServices();
  return useModerationDecision({
    mutationFn: ({ action, body }) =>
      api.request('POST', `/tab-reviews/${reviewId}/${action}`, { body }),
    queryKey: useQueueKey(),
    successMessages: SUCCESS_MESSAGES,
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import useExclusiveMutation from '../useExclusiveMutation';
import usePagedQuery from '../usePagedQuery';

const CONFIRMATIONS = {
  approve: 'Approved. Its motions are in the library.',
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
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  const queryKey = useQueueKey();
  return useExclusiveMutation({
    mutationFn: ({ action, body }) =>
      api.request('POST', `/tab-reviews/${reviewId}/${action}`, { body }),
    onSuccess: async (_, { action }) => {
      await queryClient.invalidateQueries({ queryKey });
      showSnackbar({ message: CONFIRMATIONS[action] });
    },
    // Another moderator may have decided first.
    onError: (error) => error.status === 404 && queryClient.invalidateQueries({ queryKey }),
  });
}

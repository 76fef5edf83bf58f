import { useQuery, useQueryClient } from '@tanstack/react-query';
import useExclusiveMutation from '../useExclusiveMutation';
import usePagedQuery from '../usePagedQuery';
import useAiApi from './useAiApi';

export function useMotionGeneration() {
  const { buildKey, requestGeneration } = useAiApi();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: (request) => requestGeneration('/ai/motions', request),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: buildKey('history') });
    },
  });
}

export function useMotionHistory() {
  const { api, buildKey } = useAiApi();
  return usePagedQuery({
    queryKey: buildKey('history'),
    fetchPage: (page) => api.request('GET', '/ai/motions', { query: { page } }),
    // A request that the app gave up on can add motions at any time.
    staleTime: 0,
  });
}

export function useGeneratedMotion(motionId) {
  const { api, buildKey } = useAiApi();
  return useQuery({
    queryKey: buildKey('motion', motionId),
    queryFn: () => api.request('GET', `/ai/motions/${encodeURIComponent(motionId)}`),
  });
}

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
    // The server still saves the motions of a request that timed out.
    staleTime: 0,
  });
}

/** Until the request succeeds, `data` is the loaded history's copy, which has no `closeMatch`. */
export function useGeneratedMotion(motionId) {
  const { api, buildKey } = useAiApi();
  const historyPages = useQueryClient().getQueryData(buildKey('history'))?.pages ?? [];
  const historyCopy = historyPages.flatMap(({ items }) => items).find(({ id }) => id === motionId);
  const query = useQuery({
    queryKey: buildKey('motion', motionId),
    queryFn: () => api.request('GET', `/ai/motions/${encodeURIComponent(motionId)}`),
  });
  return { ...query, data: query.data ?? historyCopy };
}

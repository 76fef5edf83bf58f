import { useQuery, useQueryClient } from '@tanstack/react-query';
import useExclusiveMutation from '../useExclusiveMutation';
import useAiApi from './useAiApi';

/** One side's arguments. They stay in `set` when a regeneration fails. */
export default function useArgumentSet(motionId, side) {
  const { buildKey, requestGeneration } = useAiApi();
  const queryClient = useQueryClient();
  const queryKey = buildKey('arguments', motionId, side);

  const query = useQuery({
    queryKey,
    queryFn: () => requestGeneration('/ai/arguments', { motionId, side }),
    // A background refetch could spend one of the user's requests.
    staleTime: Infinity,
  });
  const regeneration = useExclusiveMutation({
    mutationFn: () => requestGeneration('/ai/arguments', { motionId, side, regenerate: true }),
    onSuccess: (set) => queryClient.setQueryData(queryKey, set),
  });

  function retryRequest() {
    // After a timeout or a dropped connection the server still saves the set, and reading it is free.
    if (regeneration.isError && !regeneration.error.isOffline) {
      regeneration.mutate();
      return;
    }
    regeneration.reset();
    query.refetch();
  }

  const isLoading = query.isFetching || regeneration.isPending;
  return {
    side,
    set: query.data,
    isLoading,
    error: isLoading ? null : (regeneration.error ?? query.error),
    regenerateSet: () => regeneration.mutate(),
    retryRequest,
  };
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId } from 'react';

/**
 * As useMutation, but `mutate` does nothing while an earlier call is pending. A button is disabled
 * only at the next render, which can come after the second press of a double tap.
 */
export default function useExclusiveMutation(options) {
  const queryClient = useQueryClient();
  const mutationId = useId();
  const { mutate, ...mutation } = useMutation({ ...options, mutationKey: [mutationId] });
  const mutateUnlessPending = useCallback(
    (variables) => {
      if (queryClient.isMutating({ mutationKey: [mutationId] }) === 0) mutate(variables);
    },
    [queryClient, mutationId, mutate],
  );
  return { ...mutation, mutate: mutateUnlessPending };
}

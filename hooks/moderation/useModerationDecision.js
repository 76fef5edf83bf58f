import { useQueryClient } from '@tanstack/react-query';
import { useShowSnackbar } from '../../context/SnackbarContext';
import useExclusiveMutation from '../useExclusiveMutation';

/**
 * A mutation whose variables have an `action`, which is a key of `successMessages`. It stays pending
 * until the queries under `queryKey` have refetched, and shows its outcome in a snackbar.
 */
export default function useModerationDecision({ mutationFn, queryKey, successMessages }) {
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  return useExclusiveMutation({
    mutationFn,
    async onSuccess(_, { action }) {
      await queryClient.invalidateQueries({ queryKey });
      showSnackbar({ message: successMessages[action] });
    },
    onError({ status, message }) {
      showSnackbar({ tone: 'error', message });
      // Another moderator has decided first.
      if (status === 404) queryClient.invalidateQueries({ queryKey });
    },
  });
}

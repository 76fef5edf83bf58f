import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { buildEntitlementKey } from './useEntitlement';

// The server may ask two store hosts in turn.
const VERIFY_TIMEOUT_MS = 30_000;

export default function useReceiptVerification() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  return useMutation({
    mutationFn: ({ receipt }) =>
      api.request('POST', '/entitlement/verify', { body: receipt, timeoutMs: VERIFY_TIMEOUT_MS }),
    async onSuccess(result, { accountId }) {
      // Closing the store's sheet refocuses the app, which starts a read that predates the purchase.
      const queryKey = buildEntitlementKey(accountId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, result);
      if (result.entitlement === 'Active') showSnackbar({ message: 'Your subscription is active' });
    },
  });
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { buildEntitlementKey } from './useEntitlement';

const REFUSAL_STATUSES = [402, 403];

/** Reads the entitlement again whenever the server refuses another query or a mutation. */
export default function useRefreshEntitlementOnRefusal() {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;

  useEffect(() => {
    const filter = { queryKey: buildEntitlementKey(userId) };
    const queryCache = queryClient.getQueryCache();

    function handleCacheEvent({ action, query }) {
      const isRefusal = action?.type === 'error' && REFUSAL_STATUSES.includes(action.error?.status);
      if (isRefusal && query !== queryCache.find(filter)) queryClient.invalidateQueries(filter);
    }
    const unsubscribeFromQueries = queryCache.subscribe(handleCacheEvent);
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(handleCacheEvent);
    return () => {
      unsubscribeFromQueries();
      unsubscribeFromMutations();
    };
  }, [queryClient, userId]);
}

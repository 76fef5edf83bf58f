import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

const SIGNED_OUT_QUERY = {
  data: { entitlement: 'None', entitlementExpiresAt: null, source: null },
};

export function buildEntitlementKey(userId) {
  return ['account', userId, 'entitlement'];
}

/** A query of { entitlement, entitlementExpiresAt, source }. A signed-out user has None. */
export default function useEntitlement() {
  const { api } = useServices();
  const { user } = useSession();
  const query = useQuery({
    queryKey: buildEntitlementKey(user?.id),
    queryFn: () => api.request('GET', '/entitlement'),
    enabled: Boolean(user),
  });
  return user ? query : SIGNED_OUT_QUERY;
}

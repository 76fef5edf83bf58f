import useCheckout from '../../hooks/subscription/useCheckout';
import useEntitlement from '../../hooks/subscription/useEntitlement';
import useRefreshEntitlementOnRefusal from '../../hooks/subscription/useRefreshEntitlementOnRefusal';
import { ScrollContent } from '../layout';
import { QueryContent } from '../ui';
import PaywallContent from './PaywallContent';

/** Draws `children` for a subscriber, and the Paywall in their place for anyone else. */
export default function SubscriberGate({ children }) {
  const query = useEntitlement();
  // Held here because the Paywall unmounts while a newly signed-in user's entitlement loads.
  const checkout = useCheckout();
  useRefreshEntitlementOnRefusal();

  if (!query.data) {
    return (
      <ScrollContent>
        <QueryContent query={query} skeletonCardCount={3} />
      </ScrollContent>
    );
  }
  const { entitlement } = query.data;
  return entitlement === 'Active' ? (
    children
  ) : (
    <PaywallContent checkout={checkout} isExpired={entitlement === 'Expired'} />
  );
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { BillingUnavailableError } from '../../services/billing';

/** A query of the store's plans. `hasBillingAdapter` is undefined until its first result. */
export default function usePlans() {
  const { billing } = useServices();
  const query = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  if (query.isPending) return query;
  return { ...query, hasBillingAdapter: !(query.error instanceof BillingUnavailableError) };
}

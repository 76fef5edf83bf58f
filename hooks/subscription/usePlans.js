import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export default function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}

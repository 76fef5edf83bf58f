import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** Queries the list behind a share link, as { name, description, motions }. */
export default function useSharedList(token) {
  const { api } = useServices();

  async function fetchSharedList() {
    const path = `/shared-lists/${encodeURIComponent(token)}`;
    const { name, description, items } = await api.request('GET', path);
    return { name, description, motions: items };
  }
  const query = useQuery({ queryKey: ['sharedList', token], queryFn: fetchSharedList });
  // A failed refetch keeps the cached data, which a revoked link must stop showing.
  return query.error?.status === 404 ? { ...query, data: undefined } : query;
}

import { useQuery } from '@tanstack/react-query';
import useAiApi from './useAiApi';

export default function useAiQuota() {
  const { api, buildKey } = useAiApi();
  return useQuery({
    queryKey: buildKey('quota'),
    queryFn: () => api.request('GET', '/ai/quota'),
    staleTime: 0,
  });
}

import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

const GENERATION_TIMEOUT_MS = 120_000;

/** Gives the AI hooks their query keys, and `requestGeneration` for a call that can use the quota. */
export default function useAiApi() {
  const { api } = useServices();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const buildKey = (...parts) => ['account', user?.id, 'ai', ...parts];

  async function requestGeneration(path, body) {
    try {
      return await api.request('POST', path, { body, timeoutMs: GENERATION_TIMEOUT_MS });
    } finally {
      // Invalidating alone would keep a first read that is still in flight, and now out of date.
      const quotaFilter = { queryKey: buildKey('quota') };
      await queryClient.cancelQueries(quotaFilter);
      queryClient.invalidateQueries(quotaFilter);
    }
  }
  return { api, buildKey, requestGeneration };
}

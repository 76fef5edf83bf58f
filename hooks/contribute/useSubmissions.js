import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import useExclusiveMutation from '../useExclusiveMutation';
import usePagedQuery from '../usePagedQuery';

const READING_POLL_INTERVAL_MS = 3000;
const PENDING_POLL_INTERVAL_MS = 30_000;

function useSubmissionsKey() {
  return ['account', useSession().user.id, 'submissions'];
}

function getPollInterval({ state }) {
  const submissions = state.data?.pages.flatMap((page) => page.items) ?? [];
  if (submissions.some(({ stage }) => stage === 'reading')) return READING_POLL_INTERVAL_MS;
  return submissions.some(({ status }) => status === 'Pending') && PENDING_POLL_INTERVAL_MS;
}

export function useSubmissions() {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return usePagedQuery({
    queryKey: useSubmissionsKey(),
    fetchPage: (page) => api.request('GET', '/submissions', { query: { page } }),
    staleTime: 0,
    refetchInterval: isFocused && getPollInterval,
  });
}

export function useSubmitTab({ onSuccess, onError }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = useSubmissionsKey();
  return useExclusiveMutation({
    mutationFn: (body) => api.request('POST', '/submissions', { body }),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey });
      onSuccess();
    },
    onError,
  });
}

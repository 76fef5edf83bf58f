import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSavedListsContext } from '../../context/SavedListsContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/** The signed-in user's link to a list. `query.data.url` is null while the list is private. */
export default function useShareLink(listId) {
  const { api } = useServices();
  const { scheduler } = useSavedListsContext();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const queryKey = ['account', user.id, 'shareLink', listId];
  const path = `/lists/${listId}/share`;

  // The server can share only what it has received.
  async function fetchLinkAfterSync() {
    await scheduler.syncLists();
    return api.request('GET', path);
  }

  const query = useQuery({ queryKey, queryFn: fetchLinkAfterSync, gcTime: 0 });
  const mutation = useMutation({
    mutationFn: (method) => api.request(method, path),
    onSuccess: (link) => queryClient.setQueryData(queryKey, link),
  });
  return {
    query,
    mutation,
    createLink: () => mutation.mutate('POST'),
    revokeLink: () => mutation.mutate('DELETE'),
  };
}

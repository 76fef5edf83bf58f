import { useSavedListsContext } from '../../context/SavedListsContext';
import { useSession } from '../../context/SessionContext';
import useListActions from './useListActions';

export default function useListsSignOut() {
  const { store, scheduler } = useSavedListsContext();
  const { user } = useSession();
  const { removeOwnerLists } = useListActions();

  /** Resolves to true when nothing is left unsent. */
  async function syncBeforeSignOut() {
    const { isLoaded, hasUnsentChanges } = store.getSnapshot();
    if (!isLoaded || hasUnsentChanges) await scheduler.syncLists();
    return !store.getSnapshot().hasUnsentChanges;
  }

  async function removeAccountLists() {
    scheduler.stopSyncing();
    await removeOwnerLists(user?.id);
  }

  return { syncBeforeSignOut, removeAccountLists };
}

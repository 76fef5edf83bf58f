import { useSavedListsContext } from '../../context/SavedListsContext';
import { useSession } from '../../context/SessionContext';
import { useShowSnackbar } from '../../context/SnackbarContext';

const REMOVAL_FAILED_SNACKBAR = {
  tone: 'error',
  message: "Your lists couldn't be taken off this device.",
};

export default function useListsSignOut() {
  const { store, scheduler } = useSavedListsContext();
  const { user } = useSession();
  const showSnackbar = useShowSnackbar();

  /** Resolves to true when nothing is left unsent. */
  async function syncBeforeSignOut() {
    await scheduler.syncLists();
    return !store.getSnapshot().hasUnsentChanges;
  }

  async function removeAccountLists() {
    scheduler.stopSyncing();
    await store.removeOwnerLists(user?.id).catch(() => showSnackbar(REMOVAL_FAILED_SNACKBAR));
  }

  return { syncBeforeSignOut, removeAccountLists };
}

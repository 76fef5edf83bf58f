import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { createFileStore } from '../services/storage/fileStore';
import { createListStore } from '../services/lists/listStore';
import { createSyncScheduler } from '../services/lists/syncScheduler';
import { blockUpdateReload } from '../services/serviceWorker';
import createRequiredContext from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const [SavedListsContext, useSavedListsContext] = createRequiredContext('SavedLists');
export { useSavedListsContext };

/** Provides { store, scheduler }. The value never changes: components subscribe to the store. */
export function SavedListsProvider({ children }) {
  const { api } = useServices();
  const userId = useSession().user?.id ?? null;
  const [value] = useState(() => {
    const store = createListStore(createFileStore('lists'));
    return { store, scheduler: createSyncScheduler(api, store) };
  });
  const { store, scheduler } = value;

  // A layout effect, so that no frame shows one account the lists of another.
  useLayoutEffect(() => {
    scheduler.startSyncing(userId);
    return scheduler.stopSyncing;
  }, [scheduler, userId]);

  useEffect(() => store.followExternalWrites(), [store]);
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && scheduler.syncLists()),
    [scheduler],
  );
  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && scheduler.syncLists()),
    [scheduler],
  );

  // A reload into a new release would lose the changes that exist only in memory.
  const hasFailedWrite = useSyncExternalStore(
    store.subscribe,
    () => store.getSnapshot().hasFailedWrite,
  );
  useEffect(() => (hasFailedWrite ? blockUpdateReload() : undefined), [hasFailedWrite]);

  return <SavedListsContext value={value}>{children}</SavedListsContext>;
}

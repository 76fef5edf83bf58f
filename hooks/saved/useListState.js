import { useSyncExternalStore } from 'react';
import { useSavedListsContext } from '../../context/SavedListsContext';

/** Returns the list store's snapshot, or `select(snapshot)` to render only when that changes. */
export default function useListState(select = (snapshot) => snapshot) {
  const { store } = useSavedListsContext();
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}

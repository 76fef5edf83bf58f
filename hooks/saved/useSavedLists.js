import useListState from './useListState';

/** Returns the user's lists as [{ id, name, description, motions }], newest first. */
export default function useSavedLists() {
  return useListState((snapshot) => snapshot.lists);
}

import useListState from './useListState';

export default function useSavedList(listId) {
  return useListState((snapshot) => snapshot.lists.find(({ id }) => id === listId));
}

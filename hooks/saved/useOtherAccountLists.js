import useListActions from './useListActions';
import useListState from './useListState';

/** The lists left on this device by an account whose session ended without a sign-out. */
export default function useOtherAccountLists() {
  const { otherAccountLists: lists } = useListState();
  const { createLists, removeOwnerLists } = useListActions();

  function removeLists() {
    new Set(lists.map((list) => list.ownerId)).forEach((ownerId) => removeOwnerLists(ownerId));
  }

  async function adoptLists() {
    const isStored = await createLists(lists, 'Added to your account')?.storing;
    if (isStored) removeLists();
  }

  return { lists, adoptLists, removeLists };
}

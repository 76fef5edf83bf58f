import { useCallback, useState } from 'react';
import { CardList, Page, SplitView } from '../../components/layout';
import EditListDialog from '../../components/saved/EditListDialog';
import ListCard from '../../components/saved/ListCard';
import ListContents from '../../components/saved/ListContents';
import ListFormDialog from '../../components/saved/ListFormDialog';
import LoadedLists from '../../components/saved/LoadedLists';
import OtherAccountLists from '../../components/saved/status/OtherAccountLists';
import StorageBanners from '../../components/saved/status/StorageBanners';
import SyncStatus from '../../components/saved/status/SyncStatus';
import { Button, EmptyState, Skeleton } from '../../components/ui';
import { useSavedListsContext } from '../../context/SavedListsContext';
import useListActions from '../../hooks/saved/useListActions';
import useListState from '../../hooks/saved/useListState';
import useIsTablet from '../../hooks/layout/useIsTablet';

export default function SavedScreen({ navigation, route }) {
  const isTablet = useIsTablet();
  const { lists, isFirstSyncPending } = useListState();
  const { scheduler } = useSavedListsContext();
  const { createLists } = useListActions();
  const [isCreating, setIsCreating] = useState(false);
  // Held here, because rotating a phone to portrait unmounts the detail pane.
  const [editedList, setEditedList] = useState(null);
  const selectedList = lists.find(({ id }) => id === route.params?.selectedId) ?? lists[0];

  const openList = useCallback(
    (listId) =>
      isTablet
        ? navigation.setParams({ selectedId: listId })
        : navigation.navigate('SavedList', { listId }),
    [isTablet, navigation],
  );

  function createList(details) {
    const result = createLists([details]);
    if (!result) return;
    setIsCreating(false);
    if (isTablet) openList(result.listIds[0]);
  }

  const newListAction = { icon: 'add', label: 'New list', onPress: () => setIsCreating(true) };
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title="Create your first list"
      message="Gather motions for a training block or a tournament. Lists work offline, too."
      action={{ variant: 'main', ...newListAction }}
    />
  );
  const listPane = (
    <CardList
      data={lists}
      onRefresh={scheduler.syncLists}
      header={
        <>
          <StorageBanners />
          <OtherAccountLists />
          <SyncStatus />
        </>
      }
      renderItem={({ item }) => (
        <ListCard list={item} isSelected={isTablet && item === selectedList} onPress={openList} />
      )}
      ListEmptyComponent={
        <LoadedLists>{isFirstSyncPending ? <Skeleton cardCount={2} /> : emptyState}</LoadedLists>
      }
    />
  );
  return (
    <Page
      title="Saved"
      actions={
        (selectedList || isFirstSyncPending) && (
          <Button isCompact variant="plain" {...newListAction} />
        )
      }
    >
      {selectedList ? (
        <SplitView
          list={listPane}
          detail={
            <ListContents
              key={selectedList.id}
              list={selectedList}
              onEdit={() => setEditedList(selectedList)}
            />
          }
        />
      ) : (
        listPane
      )}
      {isCreating && <ListFormDialog onSubmit={createList} onClose={() => setIsCreating(false)} />}
      {editedList && <EditListDialog list={editedList} onClose={() => setEditedList(null)} />}
    </Page>
  );
}

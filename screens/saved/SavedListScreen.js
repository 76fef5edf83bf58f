import { useState } from 'react';
import { Page } from '../../components/layout';
import EditListDialog from '../../components/saved/EditListDialog';
import ListContents from '../../components/saved/ListContents';
import MissingList from '../../components/saved/MissingList';
import StorageBanners from '../../components/saved/status/StorageBanners';
import useSavedList from '../../hooks/saved/useSavedList';
import useOpenTab from '../../hooks/navigation/useOpenTab';

export default function SavedListScreen({ route }) {
  const list = useSavedList(route.params.listId);
  const openTab = useOpenTab();
  const [editedList, setEditedList] = useState(null);
  return (
    <Page title="List">
      {list ? (
        <ListContents
          list={list}
          banners={<StorageBanners />}
          onEdit={() => setEditedList(list)}
          onDelete={() => openTab('Saved')}
        />
      ) : (
        <MissingList />
      )}
      {editedList && <EditListDialog list={editedList} onClose={() => setEditedList(null)} />}
    </Page>
  );
}

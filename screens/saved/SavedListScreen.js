import { Page } from '../../components/layout';
import ListContents from '../../components/saved/ListContents';
import MissingList from '../../components/saved/MissingList';
import StorageBanners from '../../components/saved/status/StorageBanners';
import useSavedList from '../../hooks/saved/useSavedList';
import useOpenTab from '../../hooks/useOpenTab';

export default function SavedListScreen({ route }) {
  const list = useSavedList(route.params.listId);
  const openTab = useOpenTab();
  return (
    <Page title="List">
      {list ? (
        <ListContents list={list} banners={<StorageBanners />} onDelete={() => openTab('Saved')} />
      ) : (
        <MissingList />
      )}
    </Page>
  );
}

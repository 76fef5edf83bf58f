import { Page } from '../../components/layout';
import MissingList from '../../components/saved/MissingList';
import ReorderableMotions from '../../components/saved/reorder/ReorderableMotions';
import { Button } from '../../components/ui';
import useSavedList from '../../hooks/saved/useSavedList';
import useGoBack from '../../hooks/navigation/useGoBack';

export default function ReorderListScreen({ route }) {
  const list = useSavedList(route.params.listId);
  const goBack = useGoBack();
  return (
    <Page
      title="Reorder"
      actions={list && <Button isCompact variant="plain" label="Done" onPress={goBack} />}
    >
      {list ? <ReorderableMotions list={list} /> : <MissingList />}
    </Page>
  );
}

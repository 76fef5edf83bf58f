import { useCallback } from 'react';
import { CardList, Page } from '../../components/layout';
import MotionCard from '../../components/motions/MotionCard';
import ListHeading from '../../components/saved/ListHeading';
import OpenInAppButton from '../../components/saved/sharing/OpenInAppButton';
import { Button, EmptyState, QueryContent, RefreshFailureBanner } from '../../components/ui';
import useListActions from '../../hooks/saved/useListActions';
import useSharedList from '../../hooks/saved/useSharedList';

export default function SharedListScreen({ navigation, route }) {
  const { token } = route.params;
  const query = useSharedList(token);
  const { createLists } = useListActions();
  const list = query.data;

  const openMotion = useCallback(
    (motion) => navigation.navigate('SharedMotion', { token, motionId: motion.id }),
    [navigation, token],
  );

  function saveCopy() {
    const result = createLists([list], 'Copy saved to your lists');
    if (result) navigation.replace('SavedList', { listId: result.listIds[0] });
  }

  const header = list && (
    <>
      <RefreshFailureBanner query={query} />
      <ListHeading list={list} detail="Read-only">
        <Button icon="bookmark-outline" label="Save a copy" onPress={saveCopy} />
        <OpenInAppButton token={token} />
      </ListHeading>
    </>
  );
  return (
    <Page title="Shared list">
      <CardList
        data={list?.motions}
        header={header}
        onRefresh={query.refetch}
        renderItem={({ item }) => <MotionCard motion={item} onPress={openMotion} />}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="albums-outline"
                title="No motions yet"
                message="Any that its owner adds will show here."
              />
            )}
          </QueryContent>
        }
      />
    </Page>
  );
}

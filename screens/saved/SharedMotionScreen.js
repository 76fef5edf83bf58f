import { Page, ScrollContent } from '../../components/layout';
import MotionCopy from '../../components/saved/MotionCopy';
import { EmptyState, QueryContent } from '../../components/ui';
import useSharedList from '../../hooks/saved/useSharedList';

export default function SharedMotionScreen({ navigation, route }) {
  const { token, motionId } = route.params;
  const query = useSharedList(token);
  const motion = query.data?.motions.find(({ id }) => id === motionId);
  const action = {
    label: 'See the list',
    onPress: () => navigation.popTo('SharedList', { token }),
  };
  return (
    <Page title="Motion">
      {motion ? (
        <MotionCopy motion={motion} />
      ) : (
        <ScrollContent>
          <QueryContent query={query} skeletonCardCount={2}>
            {() => (
              <EmptyState
                icon="help-circle-outline"
                title="No longer in this list"
                action={action}
              />
            )}
          </QueryContent>
        </ScrollContent>
      )}
    </Page>
  );
}

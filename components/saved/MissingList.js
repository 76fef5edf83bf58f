import useListState from '../../hooks/saved/useListState';
import useOpenTab from '../../hooks/navigation/useOpenTab';
import { ScrollContent } from '../layout';
import { EmptyState, Skeleton } from '../ui';
import LoadedLists from './LoadedLists';

export default function MissingList({ title = "This list isn't on this device" }) {
  const openTab = useOpenTab();
  const { isFirstSyncPending } = useListState();
  return (
    <ScrollContent>
      <LoadedLists>
        {isFirstSyncPending ? (
          <Skeleton cardCount={2} />
        ) : (
          <EmptyState
            icon="help-circle-outline"
            title={title}
            message="It may have been deleted, or belong to an account that isn't signed in."
            action={{ label: 'See your lists', onPress: () => openTab('Saved') }}
          />
        )}
      </LoadedLists>
    </ScrollContent>
  );
}

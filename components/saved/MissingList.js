import useOpenTab from '../../hooks/saved/useOpenTab';
import { ScrollContent } from '../layout';
import { EmptyState } from '../ui';
import LoadedLists from './LoadedLists';

export default function MissingList({ title = "This list isn't on this device" }) {
  const openTab = useOpenTab();
  return (
    <ScrollContent>
      <LoadedLists>
        <EmptyState
          icon="help-circle-outline"
          title={title}
          message="It may have been deleted, or belong to an account that isn't signed in."
          action={{ label: 'See your lists', onPress: () => openTab('Saved') }}
        />
      </LoadedLists>
    </ScrollContent>
  );
}

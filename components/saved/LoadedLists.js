import { useSavedListsContext } from '../../context/SavedListsContext';
import useListState from '../../hooks/saved/useListState';
import { EmptyState, Skeleton } from '../ui';

/** Renders `children` once the device's lists are read, and the loading or error state until then. */
export default function LoadedLists({ children }) {
  const { scheduler } = useSavedListsContext();
  const { isLoaded, loadError } = useListState();
  if (isLoaded) return children;
  if (!loadError) return <Skeleton cardCount={2} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't open your lists"
      message="This device's storage is blocked or unavailable."
      action={{ label: 'Retry', icon: 'refresh', onPress: scheduler.syncLists }}
    />
  );
}

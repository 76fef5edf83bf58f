import { formatCount } from '../../domain/display.js';
import { PagedList } from '../layout';
import { EmptyState, ListStatus, RefreshFailureBanner } from '../ui';

/** The paged `query` of a moderation queue. `itemName` is the singular noun of its count. */
export default function QueueList({ query, itemName, emptyMessage, renderItem }) {
  const header = (
    <>
      <RefreshFailureBanner query={query} />
      {query.total > 0 && <ListStatus>{formatCount(query.total, itemName)} waiting</ListStatus>}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing to review"
      message={emptyMessage}
      action={{
        label: 'Check again',
        icon: 'refresh',
        isLoading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
  return <PagedList query={query} header={header} empty={emptyState} renderItem={renderItem} />;
}

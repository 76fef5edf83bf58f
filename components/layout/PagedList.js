import { StyleSheet } from 'react-native';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { CARD_GAP } from '../../styles/metrics';
import { QueryContent, RetryBanner, Skeleton } from '../ui';
import CardList from './CardList';

// The previous results stay up for this long, so that typing does not flash the skeleton.
const PREVIOUS_RESULTS_TIMEOUT_MS = 400;

function ListFooter({ query }) {
  if (query.hasNextPageFailed)
    return <RetryBanner error={query.error} onRetry={query.fetchNextPage} />;
  return query.hasNextPage ? <Skeleton cardCount={1} label="Loading more" /> : null;
}

/** A CardList over a usePagedQuery result, with its loading, error and `empty` states. */
export default function PagedList({ query, empty, onRefresh = query.refetch, ...props }) {
  const isSlow =
    useDebouncedValue(query.isPlaceholderData, PREVIOUS_RESULTS_TIMEOUT_MS) &&
    query.isPlaceholderData;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      query.fetchNextPage();
  }
  function refreshFirstPage() {
    query.dropLaterPages();
    return onRefresh();
  }
  return (
    <CardList
      data={isSlow ? [] : query.items}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      onRefresh={refreshFirstPage}
      ListEmptyComponent={
        isSlow ? <Skeleton /> : <QueryContent query={query}>{() => empty}</QueryContent>
      }
      ListFooterComponent={<ListFooter query={query} />}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A browser that anchors its scroll position to the footer jumps past each page that arrives.
  footer: { marginTop: CARD_GAP, overflowAnchor: 'none' },
});

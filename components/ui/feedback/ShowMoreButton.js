import Button from '../buttons/Button';
import RetryBanner from './RetryBanner';

/** Loads the next page of a usePagedQuery result that is not drawn in a PagedList. */
export default function ShowMoreButton({ query }) {
  if (!query.hasNextPage) return null;
  if (query.hasNextPageFailed)
    return <RetryBanner error={query.error} onRetry={query.fetchNextPage} />;
  return (
    <Button
      variant="outline"
      label="Show more"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}

import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export default function QueryContent({ query, skeletonCardCount, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton cardCount={skeletonCardCount} />;
}

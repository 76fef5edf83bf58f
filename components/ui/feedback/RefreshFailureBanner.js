import RetryBanner from './RetryBanner';

/** Says that the data on screen could not be refreshed. */
export default function RefreshFailureBanner({ query }) {
  if (!query.isRefetchError) return null;
  return <RetryBanner error={query.error} onRetry={query.refetch} />;
}

import { Banner } from '../ui';

/** Says that the data on screen could not be refreshed. */
export default function RefreshFailureBanner({ query }) {
  if (!query.isError || !query.data) return null;
  return (
    <Banner
      tone="gold"
      icon={query.error.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={query.error.message}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

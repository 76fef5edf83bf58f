import { Banner } from '../ui';

export default function OfflineBanner({ onRetry }) {
  return (
    <Banner
      tone="gold"
      icon="cloud-offline-outline"
      message="You're offline. Showing what was last loaded."
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

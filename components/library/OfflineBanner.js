import { RetryBanner } from '../ui';

export default function OfflineBanner({ onRetry }) {
  return (
    <RetryBanner
      isOffline
      message="You're offline. Showing what was last loaded."
      onRetry={onRetry}
    />
  );
}

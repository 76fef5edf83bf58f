import Banner from './Banner';

/** Reports a failed request beside content that is still usable. */
export default function RetryBanner({
  error,
  message = error.message,
  isOffline = error?.isOffline,
  onRetry,
}) {
  return (
    <Banner
      tone="gold"
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

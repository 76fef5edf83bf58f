import { Banner, RetryBanner } from '../ui';
import formatLocalTime from './formatLocalTime';

/** `timeoutMessage` replaces the error's message after a client timeout. */
export default function AiFailureBanner({ error, timeoutMessage, onRetry }) {
  if (error.status === 429) {
    const message = `${error.message} Try again at ${formatLocalTime(error.details.resetAt)}.`;
    return <Banner tone="gold" icon="time-outline" message={message} />;
  }
  const action = { label: 'Retry', onPress: onRetry };
  if (error.code === 'timeout') {
    return <Banner tone="gold" icon="hourglass-outline" message={timeoutMessage} action={action} />;
  }
  if (error.isOffline) return <RetryBanner error={error} onRetry={onRetry} />;
  return <Banner tone="danger" message={error.message} action={action} />;
}

import { Banner } from '../ui';
import formatLocalTime from './formatLocalTime';

function describeFailure(error, timeoutMessage) {
  const { code, status, message, details } = error;
  if (code === 'timeout')
    return { tone: 'gold', icon: 'hourglass-outline', message: timeoutMessage };
  if (error.isOffline) return { tone: 'gold', icon: 'cloud-offline-outline', message };
  if (status === 429) {
    const resetTime = formatLocalTime(details.resetAt);
    return { tone: 'gold', icon: 'time-outline', message: `${message} Try again at ${resetTime}.` };
  }
  return { tone: 'danger', icon: 'alert-circle-outline', message };
}

/** `timeoutMessage` says what becomes of an answer that the app stopped waiting for. */
export default function AiFailureBanner({ error, timeoutMessage, onRetry }) {
  const action = { label: 'Retry', onPress: onRetry };
  return <Banner {...describeFailure(error, timeoutMessage)} action={action} />;
}

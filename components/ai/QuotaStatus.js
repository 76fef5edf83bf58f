import useAiQuota from '../../hooks/ai/useAiQuota';
import { Typography } from '../ui';
import formatLocalTime from './formatLocalTime';

function describeQuota({ remaining, limit, resetAt }) {
  return `${remaining} of ${limit} AI requests left · resets at ${formatLocalTime(resetAt)}`;
}

/** Takes its line while loading too, so that the controls beneath it do not move. */
export default function QuotaStatus() {
  const { data: quota, isLoadingError } = useAiQuota();
  if (isLoadingError) return null;
  return (
    <Typography variant="caption" color={quota?.remaining === 0 ? 'gold' : 'faint'} align="center">
      {quota ? describeQuota(quota) : 'Checking your AI requests…'}
    </Typography>
  );
}

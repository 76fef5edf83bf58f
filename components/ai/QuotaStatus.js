import useAiQuota from '../../hooks/ai/useAiQuota';
import { Typography } from '../ui';
import formatLocalTime from './formatLocalTime';

export default function QuotaStatus() {
  const { data: quota } = useAiQuota();
  if (!quota) return null;
  const { remaining, limit, resetAt } = quota;
  return (
    <Typography variant="caption" color={remaining === 0 ? 'gold' : 'faint'} align="center">
      {`${remaining} of ${limit} AI requests left · resets at ${formatLocalTime(resetAt)}`}
    </Typography>
  );
}

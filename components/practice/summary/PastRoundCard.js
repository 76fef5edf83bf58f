import { formatDate, joinDetails } from '../../../domain/display.js';
import { formatDuration } from '../../../domain/timer/durations.js';
import { calculateTotals } from '../../../domain/timer/summary.js';
import { WrapRow } from '../../layout';
import { Badge, Card, Typography } from '../../ui';

export default function PastRoundCard({ summary, ...cardProps }) {
  const { completedCount, usedSeconds, overtimeSeconds } = calculateTotals(summary);
  return (
    <Card {...cardProps}>
      <Typography variant="label">{summary.motion?.text ?? 'Round without a motion'}</Typography>
      <Typography variant="caption" color="faint">
        {joinDetails([
          formatDate(summary.startedAt),
          `${completedCount} of ${summary.slotResults.length} speeches`,
          `${formatDuration(usedSeconds)} spoken`,
        ])}
      </Typography>
      <WrapRow>
        <Badge tone="gold" label={summary.formatName} />
        {summary.side && <Badge label={summary.side} />}
        {overtimeSeconds > 0 && (
          <Badge tone="danger" label={`${formatDuration(overtimeSeconds)} over`} />
        )}
      </WrapRow>
    </Card>
  );
}

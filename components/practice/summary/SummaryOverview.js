import { formatDate, joinDetails } from '../../../domain/display.js';
import { formatDuration } from '../../../domain/timer/durations.js';
import { calculateTotals, describeSlotResult } from '../../../domain/timer/summary.js';
import { Card, StatStrip, Typography } from '../../ui';

export default function SummaryOverview({ summary }) {
  const { completedCount, usedSeconds, overtimeSeconds } = calculateTotals(summary);
  const stats = [
    { label: 'Speeches', value: `${completedCount} of ${summary.slotResults.length}` },
    { label: 'Spoken', value: formatDuration(usedSeconds) },
    { label: 'Overtime', value: formatDuration(overtimeSeconds) },
  ];
  return (
    <Card variant="hero">
      <Typography variant="label" color="teal" align="center">
        {joinDetails([summary.formatName, summary.side])}
      </Typography>
      <StatStrip stats={stats} />
      <Typography variant="caption" color="faint" align="center">
        {joinDetails([
          formatDate(summary.startedAt),
          summary.prepResult && describeSlotResult(summary.prepResult),
        ])}
      </Typography>
    </Card>
  );
}

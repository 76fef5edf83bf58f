import { formatCount, formatDate } from '../../domain/display.js';
import { Card, EmptyState, ErrorState, Skeleton, StatStrip, Typography } from '../ui';
import DraftResult from './DraftResult';

const VERDICT_TOTAL_LABELS = { same: 'Set before', close: 'Close', new: 'No match' };

export default function DraftResults({ check, onRetry }) {
  if (check.isPending) return <Skeleton cardCount={2} />;
  if (check.isError) return <ErrorState error={check.error} onRetry={onRetry} />;
  if (!check.data) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Catch repeats early"
        message="Each draft is compared with every motion in the library, rewordings included."
      />
    );
  }

  const { items, motionCount, updatedAt } = check.data;
  const totals = Object.entries(VERDICT_TOTAL_LABELS).map(([verdict, label]) => ({
    label,
    value: items.filter((item) => item.verdict === verdict).length,
  }));
  return (
    <>
      <Card role="status">
        <StatStrip stats={totals} />
        <Typography variant="caption" color="faint" align="center">
          {`Among the library's ${formatCount(motionCount, 'motion')} as of ${formatDate(updatedAt)}. Words that differ are marked.`}
        </Typography>
      </Card>
      {items.map((result, index) => (
        <DraftResult key={`${check.submittedAt}:${index}`} result={result} />
      ))}
    </>
  );
}

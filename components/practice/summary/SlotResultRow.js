import { View } from 'react-native';
import { formatDuration } from '../../../domain/timer/durations.js';
import {
  describeSlotResult,
  getOvertimeSeconds,
  OUTCOME_LABELS,
} from '../../../domain/timer/summary.js';
import createThemedStyles from '../../../styles/createThemedStyles';
import { WrapRow } from '../../layout';
import { Badge, ReflowRow, Typography } from '../../ui';

/** One slot's time as a bar against its limit. `scaleSeconds` is the full width of every bar. */
export default function SlotResultRow({ result, scaleSeconds, isOwnSide }) {
  const styles = useStyles();
  const { name, seconds, usedSeconds, outcome } = result;
  const overtimeSeconds = getOvertimeSeconds(result);
  const isSkipped = outcome === 'skipped';
  const formatPercent = (durationSeconds) => `${(durationSeconds / scaleSeconds) * 100}%`;
  const badges = [
    overtimeSeconds > 0 && { tone: 'danger', label: `${formatDuration(overtimeSeconds)} over` },
    outcome in OUTCOME_LABELS && { label: OUTCOME_LABELS[outcome] },
    isOwnSide && { tone: 'accent', label: 'Your side' },
  ].filter(Boolean);
  const times = (
    <Typography variant="button" color={isSkipped ? 'secondary' : 'text'}>
      {formatDuration(usedSeconds)}
      <Typography variant="caption" color="faint">{` of ${formatDuration(seconds)}`}</Typography>
    </Typography>
  );
  return (
    <View
      accessible
      role="group"
      testID="slot-result"
      aria-label={describeSlotResult(result)}
      style={styles.row}
    >
      <ReflowRow trailing={times}>
        <Typography variant="label" color={isSkipped ? 'secondary' : 'text'}>
          {name}
        </Typography>
      </ReflowRow>
      <View style={styles.chart}>
        <View style={[styles.bar, styles.track, { width: formatPercent(seconds) }]} />
        <View
          style={[
            styles.bar,
            isSkipped ? styles.skipped : styles.used,
            { width: formatPercent(usedSeconds - overtimeSeconds) },
          ]}
        />
        <View
          style={[
            styles.bar,
            styles.overtime,
            { left: formatPercent(seconds), width: formatPercent(overtimeSeconds) },
          ]}
        />
        <View style={[styles.limit, { left: formatPercent(seconds) }]} />
      </View>
      {badges.length > 0 && (
        <WrapRow>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </WrapRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingVertical: 12, paddingHorizontal: 16 },
  chart: { height: 16 },
  bar: { position: 'absolute', top: 4, left: 0, height: 8, borderRadius: 2 },
  track: { backgroundColor: colors.track },
  used: { backgroundColor: colors.teal },
  skipped: { backgroundColor: colors.faint },
  overtime: { backgroundColor: colors.danger },
  limit: {
    position: 'absolute',
    width: 2,
    height: 16,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.secondary,
  },
}));

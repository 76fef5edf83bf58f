import { View } from 'react-native';
import { joinDetails } from '../../../domain/display.js';
import { isWin, RESULTS } from '../../../domain/tracker/results.js';
import { formatResult } from '../../../domain/tracker/statText.js';
import useOpenRound from '../../../hooks/tracker/useOpenRound';
import createThemedStyles from '../../../styles/createThemedStyles';
import { Badge, Icon, ReflowRow, Touchable, Typography } from '../../ui';

function RoundOutcome({ entry }) {
  if (entry.role !== 'Speaker') {
    return <Badge label={entry.role} tone={entry.role === 'Chair' ? 'teal' : 'neutral'} />;
  }
  const isSuccess = isWin(entry) || entry.result === RESULTS.advanced;
  return (
    <>
      {entry.result !== '' && (
        <Badge label={formatResult(entry)} tone={isSuccess ? 'teal' : 'neutral'} />
      )}
      {entry.speaks !== null && (
        <Typography variant="badge" color="secondary">
          {entry.speaks} speaks
        </Typography>
      )}
    </>
  );
}

export default function RoundRow({ entry }) {
  const styles = useStyles();
  const openRound = useOpenRound();
  const isAbsent = !entry.hasParticipated && entry.result !== RESULTS.bye;
  const outcome = (
    <View style={styles.outcome}>
      <RoundOutcome entry={entry} />
    </View>
  );
  return (
    <Touchable role="link" testID="round-row" onPress={() => openRound(entry)} style={styles.row}>
      <ReflowRow trailing={outcome} style={styles.content}>
        <Typography variant="chip">
          {joinDetails([entry.roundLabel, entry.position, isAbsent && 'Did not speak'])}
        </Typography>
        <Typography variant="caption" color="faint" numberOfLines={2}>
          {entry.motionText ?? "See this round's motions"}
        </Typography>
      </ReflowRow>
      <Icon name="chevron-forward" size={16} color="faint" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  content: { flex: 1 },
  outcome: { alignItems: 'flex-end', gap: 4 },
}));

import { View } from 'react-native';
import { joinDetails } from '../../../domain/display.js';
import { isWin, RESULTS } from '../../../domain/tracker/results.js';
import { formatResult } from '../../../domain/tracker/statText.js';
import useOpenRound from '../../../hooks/tracker/useOpenRound';
import createThemedStyles from '../../../styles/createThemedStyles';
import { WrapRow } from '../../layout';
import { Badge, Icon, ReflowRow, Touchable, Typography } from '../../ui';

function RoundOutcome({ entry }) {
  const styles = useStyles();
  if (entry.role !== 'Speaker') {
    return <Badge label={entry.role} tone={entry.role === 'Chair' ? 'teal' : 'neutral'} />;
  }
  const isSuccess = isWin(entry) || entry.result === RESULTS.advanced;
  return (
    <WrapRow style={styles.outcome}>
      {entry.speaks !== null && (
        <Typography variant="badge" color="secondary">
          {entry.speaks} speaks
        </Typography>
      )}
      {entry.result !== '' && (
        <Badge label={formatResult(entry)} tone={isSuccess ? 'teal' : 'neutral'} />
      )}
    </WrapRow>
  );
}

export default function RoundRow({ entry }) {
  const styles = useStyles();
  const openRound = useOpenRound();
  const isAbsent = !entry.hasParticipated && entry.result !== RESULTS.bye;
  return (
    <Touchable role="link" testID="round-row" onPress={() => openRound(entry)} style={styles.row}>
      <ReflowRow trailing={<RoundOutcome entry={entry} />}>
        <Typography variant="chip">
          {joinDetails([entry.roundLabel, entry.position, isAbsent && 'Did not speak'])}
        </Typography>
      </ReflowRow>
      <View style={styles.motion}>
        <Typography variant="caption" color="faint" style={styles.motionText}>
          {entry.motionText ?? "See this round's motions"}
        </Typography>
        <Icon name="chevron-forward" size={16} color="faint" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 4, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  outcome: { maxWidth: '100%' },
  motion: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  motionText: { flex: 1 },
}));

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { SIDE_LABELS } from '../../../domain/ai/options.js';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { WrapRow } from '../../layout';
import { Button, Typography } from '../../ui';
import AiBadge from '../AiBadge';
import AiFailureBanner from '../AiFailureBanner';
import ReportButton from '../ReportButton';
import WritingSkeleton from '../WritingSkeleton';
import ArgumentCard from './ArgumentCard';

const SIDE_COLORS = { Prop: 'teal', Opp: 'orange' };
const TIMEOUT_MESSAGE = 'The AI is taking a long time. Its answer will be saved when it finishes.';

function ArgumentList({ set }) {
  const { colors } = useTheme();
  const color = SIDE_COLORS[set.side];
  return (
    <>
      <View style={[styles.burden, { borderLeftColor: colors[color] }]}>
        <Typography variant="overline" color={color}>
          Burden
        </Typography>
        <Typography variant="caption" color="secondary">
          {set.burden}
        </Typography>
      </View>
      {set.arguments.map((argument, index) => (
        <ArgumentCard key={index} argument={argument} number={index + 1} color={color} />
      ))}
    </>
  );
}

/** Its props are the result of useArgumentSet. */
export default function SideSection({ side, set, isLoading, error, regenerateSet, retryRequest }) {
  const sideLabel = SIDE_LABELS[side];
  return (
    <View role="region" aria-label={sideLabel} style={styles.section}>
      <View style={styles.header}>
        <WrapRow style={styles.title}>
          <Typography role="heading" aria-level={2} variant="title">
            {sideLabel}
          </Typography>
          {set && <AiBadge />}
        </WrapRow>
        {set && (
          <ReportButton key={set.id} outputId={set.id} label={`Report ${sideLabel} arguments`} />
        )}
      </View>
      {!set && isLoading && <WritingSkeleton subject={`${sideLabel} arguments`} cardCount={3} />}
      {set && <ArgumentList set={set} />}
      {error && (
        <AiFailureBanner error={error} timeoutMessage={TIMEOUT_MESSAGE} onRetry={retryRequest} />
      )}
      {set && (
        <Button
          isCompact
          variant="outline"
          icon="refresh"
          label={isLoading ? 'Writing new arguments…' : 'Regenerate (uses 1 request)'}
          isLoading={isLoading}
          onPress={regenerateSet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -8,
  },
  title: { flex: 1 },
  burden: { gap: 2, paddingLeft: 12, borderLeftWidth: 3 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { joinDetails } from '../../../domain/display.js';
import {
  getCurrentPeriod,
  getCurrentSlot,
  getNextSlot,
  isClockRunning,
} from '../../../domain/timer/round.js';
import usePracticeSettings from '../../../hooks/practice/usePracticeSettings';
import { useRoundValue } from '../../../hooks/practice/useRound';
import useVisibleCue from '../../../hooks/practice/useVisibleCue';
import { RADII } from '../../../styles/metrics';
import { TONES } from '../../../styles/tones';
import { Card, Icon, Typography } from '../../ui';
import ClockDigits from '../ClockDigits';
import { getClockStatus } from '../clockStatus';
import CueFlash from '../CueFlash';
import NextSlotLine from './NextSlotLine';
import SlotProgress from './SlotProgress';

const SIZES = {
  compact: { padding: 12, gap: 2, name: 'title', status: 'heading', icon: 20, detail: 'chip' },
  regular: { padding: 18, gap: 12, name: 'display', status: 'title', icon: 22, detail: 'chip' },
  large: { padding: 32, gap: 20, name: 'hero', status: 'display', icon: 30, detail: 'title' },
};

function selectSizes({ isLarge, isShort }) {
  if (isLarge) return SIZES.large;
  return isShort ? SIZES.compact : SIZES.regular;
}

function describePosition(round) {
  const slot = getCurrentSlot(round);
  if (slot.isPrep) return round.side ? `You are ${round.side}` : 'Before the speeches';
  const prepCount = round.slots[0].isPrep ? 1 : 0;
  return joinDetails([
    `Speech ${round.slotIndex + 1 - prepCount} of ${round.slots.length - prepCount}`,
    slot.side === round.side ? 'Your side' : slot.side,
  ]);
}

/** The hero card. Its colour follows the period, so the room can read it from a distance. */
export default function ClockCard({ round, layout }) {
  const { colors } = useTheme();
  const { countsUp } = usePracticeSettings().settings;
  const cue = useVisibleCue(round);
  const status = getClockStatus(round, useRoundValue(getCurrentPeriod), cue);
  const { foreground, background } = TONES[status.tone];
  const slot = getCurrentSlot(round);
  const sizes = selectSizes(layout);
  return (
    <Card
      testID="clock-card"
      variant="hero"
      style={[
        styles.card,
        { gap: sizes.gap, paddingVertical: sizes.padding, paddingHorizontal: sizes.padding },
        layout.isLandscape && styles.fullHeight,
        isClockRunning(round) && {
          backgroundColor: colors[background],
          borderColor: colors[foreground],
        },
      ]}
    >
      {cue && (
        <CueFlash
          cue={cue}
          color={colors[foreground]}
          borderWidth={sizes.padding - 2}
          borderRadius={RADII.hero - 1}
        />
      )}
      <View style={styles.lines}>
        <Typography variant={sizes.detail} color="secondary" align="center">
          {describePosition(round)}
        </Typography>
        <Typography role="heading" aria-level={2} variant={sizes.name} align="center">
          {slot.name}
        </Typography>
      </View>
      <ClockDigits
        slot={slot}
        countsUp={countsUp}
        maxWidth={layout.cardWidth - 2 * sizes.padding}
        maxFontSize={layout.maxDigitHeight}
      />
      <View style={{ gap: sizes.gap }}>
        <SlotProgress slot={slot} color={foreground} />
        <View style={styles.lines}>
          <View style={styles.status}>
            <Icon name={status.icon} size={sizes.icon} color={foreground} />
            <Typography variant={sizes.status} color={foreground} style={styles.statusLabel}>
              {status.label}
            </Typography>
          </View>
          <NextSlotLine nextSlot={getNextSlot(round)} variant={sizes.detail} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', overflow: 'hidden' },
  fullHeight: { flexGrow: 1 },
  lines: { gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  statusLabel: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { joinDetails } from '../../../domain/display.js';
import { getCurrentSlot, getNextSlot, isClockRunning } from '../../../domain/timer/round.js';
import useClockStatus from '../../../hooks/practice/useClockStatus';
import useHasLargeText from '../../../hooks/layout/useHasLargeText';
import { RADII } from '../../../styles/metrics';
import { TONES } from '../../../styles/tones';
import { MAX_PINNED_FONT_SCALE } from '../../../styles/typeScale';
import { Card, Icon, Typography } from '../../ui';
import ClockDigits from '../ClockDigits';
import CueFlash from '../CueFlash';
import NextSlotLine from './NextSlotLine';
import SlotProgress from './SlotProgress';

const SIZES = {
  compact: { padding: 12, gap: 2, name: 'title', status: 'heading', icon: 20, detail: 'caption' },
  regular: { padding: 18, gap: 12, name: 'display', status: 'title', icon: 22, detail: 'chip' },
  large: { padding: 32, gap: 20, name: 'hero', status: 'display', icon: 30, detail: 'title' },
};

function describePosition(round, isCompact) {
  const slot = getCurrentSlot(round);
  if (slot.isPrep) return round.side ? `You are ${round.side}` : 'Before the speeches';
  const prepCount = round.slots[0].isPrep ? 1 : 0;
  return joinDetails([
    `Speech ${round.slotIndex + 1 - prepCount} of ${round.slots.length - prepCount}`,
    slot.side === round.side ? 'Your side' : !isCompact && slot.side,
  ]);
}

/** The hero card. Its colour follows the period, so the room can read it from a distance. */
export default function ClockCard({ round, layout }) {
  const { colors } = useTheme();
  const status = useClockStatus(round);
  const { foreground, background } = TONES[status.tone];
  const hasLargeText = useHasLargeText();
  const slot = getCurrentSlot(round);
  const sizes = SIZES[layout.sizeClass];
  const isCompact = layout.sizeClass === 'compact';
  // On a short screen, larger text would push the digits out of view.
  const textProps = isCompact ? { maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE } : {};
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
      {status.cue && (
        <CueFlash
          cue={status.cue}
          color={colors[foreground]}
          borderWidth={sizes.padding - 2}
          borderRadius={RADII.hero - 1}
        />
      )}
      <View style={styles.lines}>
        <Typography variant={sizes.detail} color="secondary" align="center" {...textProps}>
          {describePosition(round, isCompact)}
        </Typography>
        <Typography
          role="heading"
          aria-level={2}
          variant={sizes.name}
          align="center"
          {...textProps}
        >
          {slot.name}
        </Typography>
      </View>
      <ClockDigits
        slot={slot}
        maxWidth={layout.cardWidth - 2 * sizes.padding}
        maxFontSize={layout.maxDigitHeight}
      />
      <View style={{ gap: sizes.gap }}>
        <SlotProgress slot={slot} color={foreground} />
        <View style={styles.lines}>
          <View style={styles.status}>
            <Icon name={status.icon} size={sizes.icon} color={foreground} />
            <Typography
              variant={sizes.status}
              color={foreground}
              style={styles.statusLabel}
              {...textProps}
            >
              {status.label}
            </Typography>
          </View>
          <NextSlotLine
            nextSlot={getNextSlot(round)}
            isBrief={isCompact && hasLargeText}
            variant={sizes.detail}
            {...textProps}
          />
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

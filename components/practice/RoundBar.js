import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getCurrentPeriod, getCurrentSlot } from '../../domain/timer/round.js';
import usePracticeSettings from '../../hooks/practice/usePracticeSettings';
import { useRoundValue } from '../../hooks/practice/useRound';
import useVisibleCue from '../../hooks/practice/useVisibleCue';
import createThemedStyles from '../../styles/createThemedStyles';
import { CONTENT_COLUMN } from '../../styles/metrics';
import { TONES } from '../../styles/tones';
import { Icon, Touchable, Typography } from '../ui';
import ClockDigits from './ClockDigits';
import { getClockStatus } from './clockStatus';
import CueFlash from './CueFlash';

// The bar is pinned to every screen, so its text grows less than the content above it.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** The clock, status and cues of `round` in one line. `onPress` should reveal the full timer. */
export default function RoundBar({ round, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { countsUp } = usePracticeSettings().settings;
  const cue = useVisibleCue(round);
  const status = getClockStatus(round, useRoundValue(getCurrentPeriod), cue);
  const { foreground, background } = TONES[status.tone];
  const slot = getCurrentSlot(round);
  return (
    <Touchable
      aria-label={`Round in progress: ${slot.name}, ${status.label}. Open the timer`}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      {cue && <CueFlash cue={cue} color={colors[foreground]} borderWidth={6} />}
      <View style={styles.content}>
        <Icon name={status.icon} color={foreground} />
        <View style={styles.text}>
          <Typography variant="chip" {...TEXT_PROPS}>
            {slot.name}
          </Typography>
          <Typography variant="caption" color="secondary" {...TEXT_PROPS}>
            {status.label}
          </Typography>
        </View>
        <ClockDigits slot={slot} countsUp={countsUp} maxFontSize={24} />
        <Icon name="chevron-forward" size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline },
  content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
  },
  text: { flex: 1 },
}));

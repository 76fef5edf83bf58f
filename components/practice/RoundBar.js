import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getCurrentSlot } from '../../domain/timer/round.js';
import useClockStatus from '../../hooks/practice/useClockStatus';
import createThemedStyles from '../../styles/createThemedStyles';
import { CONTENT_COLUMN } from '../../styles/metrics';
import { TONES } from '../../styles/tones';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typeScale';
import { Icon, Touchable, Typography } from '../ui';
import ClockDigits from './ClockDigits';
import CueFlash from './CueFlash';

const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };

/** The clock, status and cues of `round` in one line. `onPress` should reveal the full timer. */
export default function RoundBar({ round, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const status = useClockStatus(round);
  const { foreground, background } = TONES[status.tone];
  const slot = getCurrentSlot(round);
  return (
    <Touchable
      aria-label={`Round in progress: ${slot.name}, ${status.label}. Open the timer`}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      {status.cue && <CueFlash cue={status.cue} color={colors[foreground]} borderWidth={6} />}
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
        <ClockDigits slot={slot} maxFontSize={24} />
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
    gap: 10,
    paddingVertical: 7,
  },
  text: { flex: 1 },
}));

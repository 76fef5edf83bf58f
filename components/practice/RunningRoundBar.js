import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getCurrentPeriod, getCurrentSlot, isRoundActive } from '../../domain/timer/round.js';
import usePracticeSettings from '../../hooks/practice/usePracticeSettings';
import { useRound, useRoundValue } from '../../hooks/practice/useRound';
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

function RoundBar({ round }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { countsUp } = usePracticeSettings().settings;
  const cue = useVisibleCue(round);
  const status = getClockStatus(round, useRoundValue(getCurrentPeriod), cue);
  const { foreground, background } = TONES[status.tone];
  const slot = getCurrentSlot(round);
  return (
    <Touchable
      aria-label={`Round in progress: ${slot.name}, ${status.label}. Open the timer`}
      onPress={() => navigation.navigate('PracticeTimer', undefined, { pop: true })}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      {cue && <CueFlash cue={cue} color={colors[foreground]} />}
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

/** Shows the round in progress on the focused screen, unless that screen is the timer. */
export default function RunningRoundBar() {
  const round = useRound();
  const isFocused = useIsFocused();
  const isTimerScreen = useRoute().name === 'PracticeTimer';
  return isRoundActive(round) && isFocused && !isTimerScreen ? <RoundBar round={round} /> : null;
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

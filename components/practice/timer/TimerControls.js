import { StyleSheet, View } from 'react-native';
import { getNextSlot, getRoundState } from '../../../domain/timer/round.js';
import ControlButton from './ControlButton';
import PeriodButton from './PeriodButton';

const PAUSE_CONTROL = { label: 'Pause', icon: 'pause', action: 'pause' };
const MAIN_CONTROLS = {
  Prep: PAUSE_CONTROL,
  Running: PAUSE_CONTROL,
  Paused: { label: 'Resume', icon: 'play', action: 'resume' },
  Ready: { label: 'Start', icon: 'play', action: 'resume' },
};
const NEXT_CONTROL = { label: 'Next', icon: 'arrow-forward', action: 'next' };
const FINISH_CONTROL = { label: 'Finish', icon: 'flag', action: 'next' };

/** The timer's buttons. The PeriodButton sits above the others, or beside them when `isDense`. */
export default function TimerControls({ round, isDense }) {
  return (
    <>
      {!isDense && <PeriodButton isCompact round={round} />}
      <View style={styles.row}>
        {isDense && <PeriodButton isDense round={round} style={styles.button} />}
        <ControlButton
          {...MAIN_CONTROLS[getRoundState(round)]}
          isDense={isDense}
          style={styles.mainButton}
        />
        <ControlButton
          {...(getNextSlot(round) ? NEXT_CONTROL : FINISH_CONTROL)}
          variant="outline"
          isDense={isDense}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
  mainButton: { flex: 1.25 },
});

import { StyleSheet, View } from 'react-native';
import { useRoundStore } from '../../../context/PracticeContext';
import {
  getCurrentSlot,
  getGraceSecondsLeft,
  getNextSlot,
  getRoundState,
} from '../../../domain/timer/round.js';
import { getUndoableAction } from '../../../domain/timer/undo.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import { Button, Icon, Touchable, Typography } from '../../ui';
import PoiButton from './PoiButton';

const PAUSE_CONTROL = { label: 'Pause', icon: 'pause', action: 'pause' };
const MAIN_CONTROLS = {
  Prep: PAUSE_CONTROL,
  Running: PAUSE_CONTROL,
  Paused: { label: 'Resume', icon: 'play', action: 'resume' },
  Ready: { label: 'Start', icon: 'play', action: 'resume' },
};

function isInGracePeriod(round, now) {
  return getGraceSecondsLeft(round, now) !== null;
}

function ToolbarButton({ icon, label, action, ...props }) {
  const { dispatchAction } = useRoundStore();
  return (
    <Touchable
      aria-label={label}
      onPress={() => dispatchAction(action)}
      style={styles.toolbarButton}
      {...props}
    >
      <Icon name={icon} size={20} />
      <Typography variant="badge" color="secondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </Touchable>
  );
}

/** Pinned to the bottom edge, so the lower rows stay in position when the top one comes and goes. */
export default function TimerControls({ round }) {
  const { dispatchAction } = useRoundStore();
  const canHold = useRoundValue(isInGracePeriod);
  const state = getRoundState(round);
  const { action: mainAction, ...mainProps } = MAIN_CONTROLS[state];
  const undoableAction = getUndoableAction(round);
  return (
    <View style={styles.controls}>
      {canHold && (
        <Button
          isCompact
          variant="secondary"
          icon="mic"
          label="Keep going"
          onPress={() => dispatchAction('hold')}
        />
      )}
      {!canHold && getCurrentSlot(round).allowsPois && <PoiButton round={round} />}
      <View style={styles.mainRow}>
        <Button
          {...mainProps}
          style={styles.mainButton}
          onPress={() => dispatchAction(mainAction)}
        />
        <Button
          variant="outline"
          icon={getNextSlot(round) ? 'arrow-forward' : 'flag'}
          label={getNextSlot(round) ? 'Next' : 'Finish'}
          style={styles.mainButton}
          onPress={() => dispatchAction('next')}
        />
      </View>
      <View style={styles.toolbar}>
        <ToolbarButton
          icon="play-skip-back"
          label="Previous"
          action="previous"
          disabled={round.slotIndex === 0}
        />
        <ToolbarButton icon="refresh" label="Reset" action="reset" disabled={state === 'Ready'} />
        <ToolbarButton icon="play-skip-forward" label="Skip" action="skip" />
        <ToolbarButton
          icon="arrow-undo"
          label="Undo"
          action="undo"
          aria-label={undoableAction ? `Undo ${undoableAction}` : 'Undo'}
          disabled={!undoableAction}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  mainRow: { flexDirection: 'row', gap: 8 },
  mainButton: { flex: 1, flexWrap: 'wrap', alignContent: 'center', paddingHorizontal: 8 },
  toolbar: { flexDirection: 'row' },
  toolbarButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.banner,
  },
});

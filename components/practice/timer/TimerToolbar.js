import { StyleSheet, View } from 'react-native';
import { useRoundStore } from '../../../context/PracticeContext';
import { getRoundState } from '../../../domain/timer/round.js';
import { getUndoableAction } from '../../../domain/timer/undo.js';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import { MAX_PINNED_FONT_SCALE } from '../../../styles/typeScale';
import { Icon, Touchable, Typography } from '../../ui';

function ToolbarButton({ icon, label, action, ...props }) {
  const { dispatchAction } = useRoundStore();
  return (
    <Touchable
      aria-label={label}
      onPress={() => dispatchAction(action)}
      style={styles.button}
      {...props}
    >
      <Icon name={icon} size={20} />
      <Typography variant="badge" color="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {label}
      </Typography>
    </Touchable>
  );
}

export default function TimerToolbar({ round }) {
  const undoableAction = getUndoableAction(round);
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="play-skip-back"
        label="Previous"
        action="previous"
        disabled={round.slotIndex === 0}
      />
      <ToolbarButton
        icon="refresh"
        label="Reset"
        action="reset"
        disabled={getRoundState(round) === 'Ready'}
      />
      <ToolbarButton icon="play-skip-forward" label="Skip" action="skip" />
      <ToolbarButton
        icon="arrow-undo"
        label="Undo"
        action="undo"
        aria-label={undoableAction ? `Undo ${undoableAction}` : 'Undo'}
        disabled={!undoableAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: 70,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
    borderRadius: RADII.banner,
  },
});

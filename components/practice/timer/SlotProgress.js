import { View } from 'react-native';
import { listSlotBells } from '../../../domain/timer/formats/slots.js';
import { getElapsedSeconds } from '../../../domain/timer/round.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import createThemedStyles from '../../../styles/createThemedStyles';
import { ProgressBar } from '../../ui';

/** The elapsed share of `slot`, with a mark at each single bell. */
export default function SlotProgress({ slot, color }) {
  const styles = useStyles();
  const elapsedSeconds = useRoundValue(getElapsedSeconds);
  return (
    <View testID="slot-progress" style={styles.bar}>
      <ProgressBar label="Time used" fraction={elapsedSeconds / slot.seconds} color={color} />
      {listSlotBells(slot)
        .slice(0, -1)
        .map((bell) => (
          <View
            key={bell.type}
            style={[styles.mark, { left: `${(bell.elapsedSeconds / slot.seconds) * 100}%` }]}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingVertical: 4 },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.secondary,
  },
}));

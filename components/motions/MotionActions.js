import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ArgumentsButton from '../ai/ArgumentsButton';
import PracticeMotionButton from '../practice/PracticeMotionButton';
import SaveMotionButton from '../saved/SaveMotionButton';
import CopyMotionButton from './CopyMotionButton';

const START_FRACTION = 0.55;
// The widths in which each pair's labels fit at font scale 1.
const MIN_MAIN_PAIR_WIDTH = 330;
const MIN_COMPACT_PAIR_WIDTH = 260;

/** Two buttons in a fixed ratio, so that pairs line up. They stack below `minWidth`. */
function ButtonPair({ minWidth, start, end }) {
  const { fontScale } = useWindowDimensions();
  const getCellStyle = (fraction) => {
    const flexBasis = minWidth * fontScale * fraction;
    return { flexBasis, flexGrow: flexBasis, flexShrink: 1 };
  };
  return (
    <View style={styles.pair}>
      <View style={getCellStyle(START_FRACTION)}>{start}</View>
      <View style={getCellStyle(1 - START_FRACTION)}>{end}</View>
    </View>
  );
}

export default function MotionActions({ motion }) {
  return (
    <View style={styles.actions}>
      <ButtonPair
        minWidth={MIN_MAIN_PAIR_WIDTH}
        start={<PracticeMotionButton motion={motion} style={styles.mainButton} />}
        end={<ArgumentsButton motion={motion} style={styles.mainButton} />}
      />
      <ButtonPair
        minWidth={MIN_COMPACT_PAIR_WIDTH}
        start={<SaveMotionButton isCompact motion={motion} />}
        end={<CopyMotionButton isCompact motion={motion} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  // With this padding, the two main buttons share a row on most phones.
  mainButton: { paddingHorizontal: 8 },
});

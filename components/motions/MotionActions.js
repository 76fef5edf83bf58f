import { StyleSheet, View } from 'react-native';
import ArgumentsButton from '../ai/ArgumentsButton';
import PracticeMotionButton from '../practice/PracticeMotionButton';
import SaveMotionButton from '../saved/SaveMotionButton';
import { ButtonRow } from '../ui';
import CopyMotionButton from './CopyMotionButton';

export default function MotionActions({ motion }) {
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <PracticeMotionButton motion={motion} style={styles.mainButton} />
        <ArgumentsButton motion={motion} style={styles.mainButton} />
      </ButtonRow>
      <ButtonRow>
        <SaveMotionButton isCompact motion={motion} />
        <CopyMotionButton isCompact motion={motion} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  // With this padding, the two main buttons share a row on most phones.
  mainButton: { paddingHorizontal: 10 },
});

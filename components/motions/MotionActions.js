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
        <PracticeMotionButton motion={motion} />
        <ArgumentsButton motion={motion} />
      </ButtonRow>
      <ButtonRow>
        <SaveMotionButton motion={motion} />
        <CopyMotionButton motion={motion} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: 10 } });

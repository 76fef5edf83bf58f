import { useIsFocused, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNewMotionsBanner } from '../../context/NewMotionsContext';
import { describeDigest } from '../../domain/digest.js';
import { GUTTER } from '../../styles/metrics';
import { Banner } from '../ui';

export default function NewMotionsBanner() {
  const { digest, openDigest, dismissDigest } = useNewMotionsBanner();
  const isFocused = useIsFocused();
  const isTimerScreen = useRoute().name === 'PracticeTimer';
  if (!digest || !isFocused || isTimerScreen) return null;

  function viewMotions() {
    dismissDigest();
    openDigest(digest);
  }
  return (
    <View testID="new-motions-banner" style={styles.container}>
      <Banner
        icon="notifications"
        message={describeDigest(digest)}
        action={{ label: 'View', onPress: viewMotions }}
        onDismiss={dismissDigest}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: GUTTER, paddingBottom: 6 } });

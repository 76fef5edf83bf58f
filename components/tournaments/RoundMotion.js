import { StyleSheet, View } from 'react-native';
import useIsNarrowLayout from '../../hooks/layout/useIsNarrowLayout';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import Infoslide from '../motions/Infoslide';
import SaveMotionButton from '../saved/SaveMotionButton';
import { Card, Touchable, Typography } from '../ui';
import WatchRoundButton from '../videos/WatchRoundButton';

export default function RoundMotion({ motion, onPress }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card>
      <View style={!isNarrow && styles.row}>
        <Touchable role="link" onPress={() => onPress(motion)} style={styles.text}>
          <Typography variant="cardTitle">{motion.text}</Typography>
        </Touchable>
        <SaveMotionButton isIconOnly motion={motion} style={isNarrow && styles.stackedSave} />
      </View>
      <Infoslide text={motion.infoslide} />
      {motion.videoId && <WatchRoundButton isCompact videoId={motion.videoId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 4, marginRight: -10 },
  stackedSave: { alignSelf: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

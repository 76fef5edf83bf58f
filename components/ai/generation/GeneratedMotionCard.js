import { StyleSheet, View } from 'react-native';
import { convertToMotion } from '../../../domain/ai/generatedMotions.js';
import { WrapRow } from '../../layout';
import CopyMotionButton from '../../motions/CopyMotionButton';
import Infoslide from '../../motions/Infoslide';
import PracticeMotionButton from '../../practice/PracticeMotionButton';
import SaveMotionButton from '../../saved/SaveMotionButton';
import { Badge, ButtonRow, Card, Typography } from '../../ui';
import AiBadge from '../AiBadge';
import ArgumentsButton from '../ArgumentsButton';
import ReportButton from '../ReportButton';
import CloseMatchWarning from '../CloseMatchWarning';

export default function GeneratedMotionCard({ generatedMotion }) {
  const motion = convertToMotion(generatedMotion);
  const buttonProps = { motion, isCompact: true, variant: 'outline' };
  return (
    <Card testID="generated-motion">
      <View style={styles.header}>
        <WrapRow style={styles.badges}>
          <AiBadge />
          {motion.topicTypes.map((topic) => (
            <Badge key={topic} label={topic} />
          ))}
        </WrapRow>
        <ReportButton outputId={motion.id} label="Report this motion" style={styles.report} />
      </View>
      <Typography selectable testID="generated-motion-text" variant="cardTitle">
        {motion.text}
      </Typography>
      <Infoslide text={motion.infoslide} />
      {generatedMotion.closeMatch && <CloseMatchWarning match={generatedMotion.closeMatch} />}
      <ButtonRow>
        <SaveMotionButton {...buttonProps} />
        <CopyMotionButton {...buttonProps} />
        <PracticeMotionButton {...buttonProps} label="Practice" />
        <ArgumentsButton {...buttonProps} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  badges: { flex: 1, gap: 6 },
  report: { margin: -10 },
});

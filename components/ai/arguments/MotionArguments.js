import { StyleSheet, View } from 'react-native';
import { AI_CAUTION, formatArgumentsForCopy } from '../../../domain/ai/argumentText.js';
import useArgumentSet from '../../../hooks/ai/useArgumentSet';
import useCopyText from '../../../hooks/useCopyText';
import { Columns, ScrollContent, WrapRow } from '../../layout';
import Infoslide from '../../motions/Infoslide';
import { Button, Card, QueryContent, Typography } from '../../ui';
import QuotaStatus from '../QuotaStatus';
import SideSection from './SideSection';

function BothSides({ motion }) {
  const copyText = useCopyText();
  const proposition = useArgumentSet(motion.id, 'Prop');
  const opposition = useArgumentSet(motion.id, 'Opp');
  const loadedSets = [proposition.set, opposition.set].filter(Boolean);
  return (
    <>
      <Card variant="hero">
        <Typography selectable testID="arguments-motion" variant="motion">
          {motion.text}
        </Typography>
        <Infoslide text={motion.infoslide} />
        <WrapRow style={styles.actions}>
          <View style={styles.caution}>
            <Typography variant="caption" color="faint">
              {AI_CAUTION}
            </Typography>
          </View>
          <Button
            isCompact
            icon="copy-outline"
            label="Copy all"
            disabled={loadedSets.length === 0}
            onPress={() => copyText(formatArgumentsForCopy(motion, loadedSets), 'Arguments copied')}
          />
        </WrapRow>
      </Card>
      <QuotaStatus />
      <Columns start={<SideSection {...proposition} />} end={<SideSection {...opposition} />} />
    </>
  );
}

export default function MotionArguments({ motionQuery }) {
  return (
    <ScrollContent isWide>
      <QueryContent query={motionQuery}>{(motion) => <BothSides motion={motion} />}</QueryContent>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12 },
  caution: { flexGrow: 1, flexBasis: 150 },
});

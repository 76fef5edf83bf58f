import { AI_CAUTION, formatArgumentsForCopy } from '../../../domain/ai/argumentText.js';
import useArgumentSet from '../../../hooks/ai/useArgumentSet';
import useCopyText from '../../../hooks/useCopyText';
import { Columns, ScrollContent } from '../../layout';
import Infoslide from '../../motions/Infoslide';
import { Button, Card, QueryContent, ReflowRow, Typography } from '../../ui';
import QuotaStatus from '../QuotaStatus';
import SideSection from './SideSection';

const MIN_CAUTION_WIDTH = 110;

function CopyAllRow({ motion, sets }) {
  const copyText = useCopyText();
  const copyArguments = () => copyText(formatArgumentsForCopy(motion, sets), 'Arguments copied');
  return (
    <ReflowRow
      minTextWidth={MIN_CAUTION_WIDTH}
      trailing={<Button isCompact icon="copy-outline" label="Copy all" onPress={copyArguments} />}
    >
      <Typography variant="caption" color="faint">
        {AI_CAUTION}
      </Typography>
    </ReflowRow>
  );
}

function BothSides({ motion }) {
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
        {loadedSets.length > 0 && <CopyAllRow motion={motion} sets={loadedSets} />}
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

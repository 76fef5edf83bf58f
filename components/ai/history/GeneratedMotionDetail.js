import { convertToMotion } from '../../../domain/ai/generatedMotions.js';
import { formatDate } from '../../../domain/display.js';
import { useGeneratedMotion } from '../../../hooks/ai/useGeneratedMotions';
import { ScrollContent } from '../../layout';
import MotionActions from '../../motions/MotionActions';
import MotionHero from '../../motions/MotionHero';
import { QueryContent, Row, RowGroup } from '../../ui';
import CloseMatchWarning from '../CloseMatchWarning';
import ReportButton from '../ReportButton';

function MotionContent({ generatedMotion }) {
  const motion = convertToMotion(generatedMotion);
  return (
    <>
      <MotionHero motion={motion} />
      {generatedMotion.closeMatch && <CloseMatchWarning match={generatedMotion.closeMatch} />}
      <MotionActions motion={motion} />
      <RowGroup>
        <Row
          icon="lock-closed-outline"
          label="Private to you"
          description={`Generated on ${formatDate(generatedMotion.createdAt)}`}
          trailing={<ReportButton outputId={motion.id} label="Report this motion" />}
        />
      </RowGroup>
    </>
  );
}

export default function GeneratedMotionDetail({ motionId }) {
  const query = useGeneratedMotion(motionId);
  return (
    <ScrollContent>
      <QueryContent query={query} skeletonCardCount={2}>
        {(generatedMotion) => <MotionContent generatedMotion={generatedMotion} />}
      </QueryContent>
    </ScrollContent>
  );
}

import { convertToMotion } from '../../../domain/ai/generatedMotions.js';
import { formatDate } from '../../../domain/display.js';
import { useGeneratedMotion } from '../../../hooks/ai/useGeneratedMotions';
import { ScrollContent } from '../../layout';
import MotionActions from '../../motions/MotionActions';
import MotionHero from '../../motions/MotionHero';
import { QueryContent, Row, RowGroup } from '../../ui';
import CloseMatchWarning from '../CloseMatchWarning';
import ReportButton from '../ReportButton';

/** `preview` is the history's copy, which shows until the check against the library loads. */
export default function GeneratedMotionDetail({ motionId, preview }) {
  const query = useGeneratedMotion(motionId);
  const generatedMotion = query.data ?? preview;
  if (!generatedMotion) {
    return (
      <ScrollContent>
        <QueryContent query={query} skeletonCardCount={2} />
      </ScrollContent>
    );
  }

  const motion = convertToMotion(generatedMotion);
  return (
    <ScrollContent>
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
    </ScrollContent>
  );
}

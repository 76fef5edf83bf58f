import { formatMotionOrigin } from '../../domain/motionText.js';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import { ScrollContent, Section } from '../layout';
import MotionActions from '../motions/MotionActions';
import MotionHero from '../motions/MotionHero';
import { Row, RowGroup } from '../ui';

/** A list's own copy of a motion, which needs neither the network nor the library. */
export default function MotionCopy({ motion }) {
  const openMotion = useOpenMotion();
  return (
    <ScrollContent>
      <MotionHero motion={motion} />
      <MotionActions motion={motion} />
      {Boolean(motion.tournamentName) && (
        <Section title="Set at">
          <RowGroup>
            <Row
              role="link"
              icon="trophy-outline"
              iconColor="gold"
              label={formatMotionOrigin(motion)}
              description="Open in the library, with similar motions"
              onPress={() => openMotion(motion)}
            />
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}

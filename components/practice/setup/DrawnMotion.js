import { Button } from '../../ui';
import PracticeMotionCard from '../PracticeMotionCard';

export default function DrawnMotion({ draw }) {
  return (
    <PracticeMotionCard isHero motion={draw.motion}>
      {draw.hasAnother && (
        <Button
          isCompact
          variant="outline"
          icon="shuffle"
          label="Another"
          onPress={draw.drawAnother}
        />
      )}
    </PracticeMotionCard>
  );
}

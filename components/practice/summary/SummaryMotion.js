import PracticeMotionButton from '../PracticeMotionButton';
import PracticeMotionCard from '../PracticeMotionCard';

export default function SummaryMotion({ summary: { motion, format } }) {
  if (!motion) return null;
  return (
    <PracticeMotionCard motion={motion}>
      <PracticeMotionButton
        isCompact
        variant="outline"
        label="Debate this again"
        motion={{ ...motion, format }}
      />
    </PracticeMotionCard>
  );
}

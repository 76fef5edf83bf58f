import { formatMotionForCopy } from '../../domain/motionText.js';
import useCopyText from '../../hooks/useCopyText';
import { Button } from '../ui';

export default function CopyMotionButton({ motion, ...props }) {
  const copyText = useCopyText();
  const confirmation = motion.infoslide ? 'Motion and infoslide copied' : 'Motion copied';
  return (
    <Button
      variant="outline"
      icon="copy-outline"
      label="Copy"
      onPress={() => copyText(formatMotionForCopy(motion), confirmation)}
      {...props}
    />
  );
}

import { selectPracticeFields } from '../../domain/timer/round.js';
import useChosenMotion from '../../hooks/practice/setup/useChosenMotion';
import useFormats from '../../hooks/practice/useFormats';
import useOpenSetup from '../../hooks/practice/setup/useOpenSetup';
import { Button } from '../ui';

/** Opens Practice setup with `motion`, in a format that suits it. */
export default function PracticeMotionButton({ motion, ...buttonProps }) {
  const openSetup = useOpenSetup();
  const { setChosenMotion } = useChosenMotion();
  const { formats, selectedFormat, selectFormat } = useFormats();

  function sendMotionToSetup() {
    const defaultFormat = formats.find(({ id }) => id === motion.format);
    if (defaultFormat && selectedFormat.family !== motion.format) selectFormat(defaultFormat.id);
    setChosenMotion(selectPracticeFields(motion));
    openSetup();
  }
  return (
    <Button
      icon="timer-outline"
      label="Practice with this"
      onPress={sendMotionToSetup}
      {...buttonProps}
    />
  );
}

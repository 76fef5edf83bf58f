import { getCurrentSlot } from '../../../domain/timer/round.js';
import PracticeMotionCard from '../PracticeMotionCard';

// What the card's padding, the title bar and the controls take from the landscape panel.
const RESERVED_WIDTH = 34;
const RESERVED_HEIGHT = 140;
// The mean area of one character of the label variant, with the space left at line ends.
const CHARACTER_AREA = 230;

function getLargestFittingScale(text, { panelWidth, safeHeight }) {
  const textArea = (panelWidth - RESERVED_WIDTH) * (safeHeight - RESERVED_HEIGHT);
  return Math.sqrt(Math.max(textArea / (text.length * CHARACTER_AREA), 1));
}

/** The round's motion. On a phone in landscape, it grows only as far as all of it stays in view. */
export default function TimerMotion({ round, layout }) {
  const { motion } = round;
  const isInCompactPanel = layout.isLandscape && layout.sizeClass === 'compact';
  const textProps = isInCompactPanel
    ? { variant: 'label', maxFontSizeMultiplier: getLargestFittingScale(motion.text, layout) }
    : undefined;
  return (
    <PracticeMotionCard
      motion={motion}
      showsInfoslide={getCurrentSlot(round).isPrep}
      textProps={textProps}
    />
  );
}

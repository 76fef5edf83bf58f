import { useWindowDimensions } from 'react-native';
import { getCurrentSlot } from '../../../domain/timer/round.js';
import PracticeMotionCard from '../PracticeMotionCard';
import FittedMotionCard from './FittedMotionCard';

// The title bar, the controls and the card's top padding.
const RESERVED_PANEL_HEIGHT = 146;

/** The round's motion. On a phone in landscape, it is fitted to the panel beside the clock. */
export default function TimerMotion({ round, layout }) {
  const { fontScale } = useWindowDimensions();
  const cardProps = { motion: round.motion, showsInfoslide: getCurrentSlot(round).isPrep };
  const isInCompactPanel = layout.isLandscape && layout.sizeClass === 'compact';
  if (!isInCompactPanel) return <PracticeMotionCard {...cardProps} />;

  const maxTextHeight = Math.max(layout.safeHeight - RESERVED_PANEL_HEIGHT, 0);
  // The card only shrinks, so the key restarts it when the window or the text size changes.
  return (
    <FittedMotionCard
      key={`${maxTextHeight}:${fontScale}`}
      maxTextHeight={maxTextHeight}
      {...cardProps}
    />
  );
}

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import PracticeMotionCard from '../PracticeMotionCard';

const MAX_SHRINK_FACTOR = 0.95;

/** A PracticeMotionCard whose motion follows the user's text size only up to `maxTextHeight`. */
export default function FittedMotionCard({ maxTextHeight, ...cardProps }) {
  const { fontScale } = useWindowDimensions();
  const [maxFontScale, setMaxFontScale] = useState(Math.max(fontScale, 1));

  function shrinkToFit({ nativeEvent: { layout } }) {
    if (layout.height <= maxTextHeight) return;
    // Wrapped text grows in height with the square of its scale.
    const shrinkFactor = Math.min(Math.sqrt(maxTextHeight / layout.height), MAX_SHRINK_FACTOR);
    setMaxFontScale(Math.max(maxFontScale * shrinkFactor, 1));
  }
  return (
    <PracticeMotionCard
      textProps={{ variant: 'label', maxFontSizeMultiplier: maxFontScale, onLayout: shrinkToFit }}
      {...cardProps}
    />
  );
}

import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

// One flash takes 600 ms, well under WCAG's limit of three a second.
const FADE_IN_MS = 60;
const FADE_OUT_MS = 540;

/**
 * Flashes a border inside its parent when `cue` arrives: once, or once for each bell.
 * `borderWidth` must fit the parent's padding, so that text keeps its contrast.
 */
export default function CueFlash({ cue, color, borderWidth, borderRadius }) {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fadeTo = (toValue, duration) =>
      Animated.timing(opacity, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });
    const steps = Array.from({ length: Math.max(cue.ringCount, 1) }).flatMap(() => [
      fadeTo(1, FADE_IN_MS),
      fadeTo(0, FADE_OUT_MS),
    ]);
    const animation = Animated.sequence(steps);
    animation.start();
    return () => animation.stop();
  }, [cue, opacity]);

  return (
    <Animated.View
      style={[styles.flash, { opacity, borderColor: color, borderWidth, borderRadius }]}
    />
  );
}

const styles = StyleSheet.create({
  flash: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});

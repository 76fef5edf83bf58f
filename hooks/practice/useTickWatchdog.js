import { useEffect } from 'react';
import { Animated, Platform } from 'react-native';

const INTERVAL_ANIMATION = { toValue: 1, duration: 1000, useNativeDriver: true };

/**
 * Advances `store` every second on iOS, where setTimeout targets a wall-clock date and so stalls
 * when the device's clock is set back. A native animation runs on monotonic time.
 */
export default function useTickWatchdog(store, isTiming) {
  useEffect(() => {
    if (!isTiming || Platform.OS !== 'ios') return undefined;
    const animation = Animated.timing(new Animated.Value(0), INTERVAL_ANIMATION);
    let isStopped = false;
    function handleAnimationEnd({ finished }) {
      if (!finished || isStopped) return;
      animation.start(handleAnimationEnd);
      store.advanceToNow();
    }
    animation.start(handleAnimationEnd);
    return () => {
      isStopped = true;
      animation.stop();
    };
  }, [store, isTiming]);
}

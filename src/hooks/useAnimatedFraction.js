import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 300;

/** Returns a shared value that starts at `initialFraction` and eases to `fraction`. */
export function useAnimatedFraction(fraction, initialFraction = fraction) {
  const progress = useSharedValue(initialFraction);

  useEffect(() => {
    progress.set(withTiming(fraction, { duration: DURATION_MS }));
  }, [progress, fraction]);

  return progress;
}

import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getElapsedMs } from '../../domain/drills/clock';

/** Returns a shared value that follows a running drill's elapsed time, up to `durationMs`. */
export function useAnimatedClock(state, durationMs) {
  const clockMs = useSharedValue(state.elapsedMs);
  const readElapsedMs = useEffectEvent(() => getElapsedMs(state, Date.now()));

  useEffect(() => {
    const elapsedMs = readElapsedMs();
    clockMs.set(elapsedMs);
    clockMs.set(
      withTiming(durationMs, {
        duration: Math.max(0, durationMs - elapsedMs),
        easing: Easing.linear,
        // Reduce Motion would jump to the end, and the clock carries information.
        reduceMotion: ReduceMotion.Never,
      })
    );
    return () => cancelAnimation(clockMs);
  }, [clockMs, durationMs]);

  return clockMs;
}

import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { getElapsedMs } from '../../domain/time/getElapsedMs';

/**
 * Returns a shared value with a running drill's elapsed time. The UI thread derives it from the
 * same device clock as the score, so what the player sees cannot drift from what is graded.
 */
export function useAnimatedClock({ elapsedMs, updatedAtMs }) {
  const reading = useSharedValue({ elapsedMs, updatedAtMs });
  const clockMs = useSharedValue(elapsedMs);

  useEffect(() => {
    reading.set({ elapsedMs, updatedAtMs });
  }, [reading, elapsedMs, updatedAtMs]);

  const updateClock = useCallback(() => {
    'worklet';
    clockMs.set(getElapsedMs(reading.get(), Date.now()));
  }, [clockMs, reading]);
  useFrameCallback(updateClock);

  return clockMs;
}

import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { TIMER_TICK_INTERVAL_MS, useTimerStore } from '../../context/timer';
import { getRingFraction } from '../../domain/timer/readout';

const TIMING_CONFIG = { duration: TIMER_TICK_INTERVAL_MS, easing: Easing.linear };

/** Returns a shared value that follows the timer on the UI thread, without rendering. */
export function useRingProgress() {
  const { store, getTimer } = useTimerStore();
  const progress = useSharedValue(getRingFraction(getTimer()));

  useEffect(() => {
    return store.subscribe(({ timer }) =>
      progress.set(withTiming(getRingFraction(timer), TIMING_CONFIG))
    );
  }, [store, progress]);

  return progress;
}

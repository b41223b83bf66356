import { useEffect, useEffectEvent } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { useServices } from '../../../context/services';
import { getElapsedMs } from '../../../domain/time/getElapsedMs';

const RISE_TIMING = { duration: 30 };
const FALL_TIMING = { duration: 260 };

/** Plays each of `pulses` as a haptic. Returns a shared value that peaks at 1 on every pulse. */
export function usePulses(run, pulses) {
  const { haptics } = useServices();
  const intensity = useSharedValue(0);
  const readElapsedMs = useEffectEvent(() => getElapsedMs(run, Date.now()));

  useEffect(() => {
    function playPulse(strength) {
      haptics.playImpact(strength);
      intensity.set(withSequence(withTiming(1, RISE_TIMING), withTiming(0, FALL_TIMING)));
    }

    // Each pulse has its own timeout, so a late one does not delay the rest.
    const elapsedMs = readElapsedMs();
    const timeoutIds = pulses
      .filter(({ timeMs }) => timeMs > elapsedMs)
      .map(({ timeMs, strength }) => setTimeout(() => playPulse(strength), timeMs - elapsedMs));
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [pulses, haptics, intensity]);

  return intensity;
}

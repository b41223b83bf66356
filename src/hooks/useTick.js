import { useEffect, useEffectEvent } from 'react';

import { useAppStateListener } from './useAppStateListener';

/**
 * While `isRunning`, calls `onTick(nowMs)` every `intervalMs` and on return to the foreground.
 * It causes no render of its own.
 */
export function useTick(isRunning, intervalMs, onTick) {
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => handleTick(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [isRunning, intervalMs]);

  useAppStateListener((state) => {
    if (isRunning && state === 'active') onTick(Date.now());
  });
}

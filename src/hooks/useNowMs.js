import { useState } from 'react';

import { useAppStateListener } from './useAppStateListener';

/** Returns the time at which the screen opened or the app last changed state, for date rules. */
export function useNowMs() {
  const [nowMs, setNowMs] = useState(Date.now);
  useAppStateListener(() => setNowMs(Date.now()));
  return nowMs;
}

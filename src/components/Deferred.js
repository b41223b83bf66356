import { useDeferredValue } from 'react';

/**
 * For content below the fold. The first frame shows `fallback`, and `children` render after it in
 * an interruptible pass, so the screen appears and takes touches sooner.
 */
export function Deferred({ fallback = null, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}

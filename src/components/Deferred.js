import { useDeferredValue } from 'react';

/**
 * For content that is below the fold or slow to build. The first frame shows `fallback`, and
 * `children` render after it in an interruptible pass, so the screen responds sooner.
 */
export function Deferred({ fallback = null, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}

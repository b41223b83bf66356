import { useRef, useState } from 'react';

import { getSaveErrorMessage } from '../storage/errorMessages';

/**
 * Wraps the async function `action`. `run(...args)` ignores calls while one is in flight, never
 * rejects, and resolves to whether `action` succeeded. `retry()` repeats the last call.
 */
export function useAsyncAction(action, getErrorMessage = getSaveErrorMessage) {
  const [state, setState] = useState({ isPending: false, errorMessage: null });
  const isInFlightRef = useRef(false);
  const lastArgsRef = useRef([]);

  async function run(...args) {
    if (isInFlightRef.current) return false;
    isInFlightRef.current = true;
    lastArgsRef.current = args;
    setState({ isPending: true, errorMessage: null });
    try {
      await action(...args);
      setState({ isPending: false, errorMessage: null });
      return true;
    } catch (error) {
      setState({ isPending: false, errorMessage: getErrorMessage(error) });
      return false;
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { ...state, run, retry: () => run(...lastArgsRef.current) };
}

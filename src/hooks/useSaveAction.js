import { useRef, useState } from 'react';

import { getSaveErrorMessage } from '../storage/errorMessages';

/**
 * Wraps the async function `save`. `run(...args)` ignores calls while one is in flight, never
 * rejects, and resolves to whether `save` succeeded. `retry()` repeats the last call.
 */
export function useSaveAction(save, getErrorMessage = getSaveErrorMessage) {
  const [state, setState] = useState({ isSaving: false, errorMessage: null });
  const isInFlightRef = useRef(false);
  const lastArgsRef = useRef([]);

  async function run(...args) {
    if (isInFlightRef.current) return false;
    isInFlightRef.current = true;
    lastArgsRef.current = args;
    setState({ isSaving: true, errorMessage: null });
    try {
      await save(...args);
      setState({ isSaving: false, errorMessage: null });
      return true;
    } catch (error) {
      setState({ isSaving: false, errorMessage: getErrorMessage(error) });
      return false;
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { ...state, run, retry: () => run(...lastArgsRef.current) };
}

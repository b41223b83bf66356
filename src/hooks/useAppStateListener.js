import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener(state)` with 'active', 'inactive' or 'background' when the app state changes. */
export function useAppStateListener(listener) {
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}

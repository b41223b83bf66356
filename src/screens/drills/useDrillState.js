import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useReducer } from 'react';

import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTick } from '../../hooks/useTick';

const POLL_INTERVAL_MS = 50;

/**
 * Runs a drill's state machine against the device clock and returns `[state, dispatch]`. The
 * passage of time causes a render only when it changes `getRenderKey(state)`.
 */
export function useDrillState({ reduce, createState, getRenderKey }) {
  const navigation = useNavigation();
  const [state, dispatchEvent] = useReducer(reduce, null, () => createState(Date.now()));
  const dispatch = useCallback((event) => dispatchEvent({ ...event, nowMs: Date.now() }), []);
  const isRunning = state.status === 'running';

  useKeepAwake(isRunning);

  useTick(isRunning, POLL_INTERVAL_MS, (nowMs) => {
    const event = { type: 'tick', nowMs };
    const wasClockSetBack = nowMs < state.updatedAtMs;
    if (wasClockSetBack || getRenderKey(reduce(state, event)) !== getRenderKey(state)) {
      dispatchEvent(event);
    }
  });

  useAppStateListener((appState) =>
    dispatch({ type: appState === 'active' ? 'foreground' : 'background' })
  );

  // A deep link can cover the drill with another screen, which also takes the player away.
  useEffect(() => {
    const removeListeners = [
      navigation.addListener('blur', () => dispatch({ type: 'background' })),
      navigation.addListener('focus', () => dispatch({ type: 'foreground' })),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [navigation, dispatch]);

  return [state, dispatch];
}

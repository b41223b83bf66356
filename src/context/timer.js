import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const TIMER_TICK_INTERVAL_MS = 100;

export const TimerContext = createContext(null);

/** Returns the result of `createTimerStore`. It does not subscribe to changes. */
export function useTimerStore() {
  return useContext(TimerContext);
}

/** Subscribes to `selectValue(timer)`. A tick causes a render only if that value changes. */
export function useTimerSelector(selectValue) {
  return useStore(
    useTimerStore().store,
    useShallow((state) => selectValue(state.timer))
  );
}

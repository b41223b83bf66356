import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CueFlash } from '../components/CueFlash';
import { useServices } from '../context/services';
import {
  TIMER_TICK_INTERVAL_MS,
  TimerContext,
  useTimerSelector,
  useTimerStore,
} from '../context/timer';
import { getReadout } from '../domain/timer/readout';
import { getCue } from '../domain/timer/timer';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { useCollection } from '../hooks/useCollection';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useTick } from '../hooks/useTick';
import { createTimerStore } from '../storage/createTimerStore';
import { timerStateModel } from '../storage/models/timerState';

function TimerClock() {
  const timerStore = useTimerStore();
  const isRunning = useTimerSelector((timer) => timer.status === 'running');

  useKeepAwake(isRunning);
  useTick(isRunning, TIMER_TICK_INTERVAL_MS, timerStore.advance);
  useAppStateListener((appState) => {
    timerStore.advance(Date.now());
    // The process can be killed, and the clock changed, before the app runs again.
    if (isRunning && appState === 'background') timerStore.saveTimer();
  });

  return null;
}

function TimerCues() {
  const { store } = useTimerStore();
  const { haptics } = useServices();
  const flashRef = useRef(null);

  useEffect(() => {
    return store.subscribe(({ timer }, { timer: previousTimer }) => {
      const cue = getCue(previousTimer, timer);
      if (cue === null) return;
      if (cue === 'finish') haptics.playNotification('success');
      else haptics.playImpact('heavy');
      flashRef.current.flash();
      const { label, instruction, targetText } = getReadout(timer);
      AccessibilityInfo.announceForAccessibility(`${label}. ${instruction} ${targetText ?? ''}`);
    });
  }, [store, haptics]);

  return <CueFlash ref={flashRef} />;
}

/** Runs the brew timer above navigation, so that it keeps time and cues on every screen. */
export function TimerProvider({ children }) {
  const collection = useCollection(timerStateModel);
  const [timerStore] = useState(() => createTimerStore(collection));

  useEffect(() => timerStore.connect(), [timerStore]);

  return (
    <TimerContext value={timerStore}>
      {children}
      <TimerClock />
      <TimerCues />
    </TimerContext>
  );
}

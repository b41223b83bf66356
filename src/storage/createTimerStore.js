import { createStore } from 'zustand/vanilla';

import { BREW_METHODS } from '../domain/recipe/brewMethods';
import { advanceTimer, createTimer } from '../domain/timer/timer';

const DEFAULT_TIMER = createTimer(BREW_METHODS.espresso.defaultRecipe);

/**
 * Holds the live brew timer and mirrors it to `collection`. A command takes effect at once, without
 * waiting for the write, so the timer works even when storage does not.
 */
export function createTimerStore(collection) {
  const store = createStore(() => ({ timer: DEFAULT_TIMER, hasSaveFailed: false }));
  const getTimer = () => store.getState().timer;

  function saveTimer() {
    const timer = getTimer();
    collection
      .update(() => timer)
      .then(
        () => store.setState({ hasSaveFailed: false }),
        () => store.setState({ hasSaveFailed: true })
      );
  }

  /** Ticks are not written: the stored timestamp yields the same time, unless the clock goes back. */
  function advance(nowMs) {
    const previousTimer = getTimer();
    const timer = advanceTimer(previousTimer, nowMs);
    if (timer === previousTimer) return;
    store.setState({ timer });
    if (timer.status !== previousTimer.status || nowMs < previousTimer.updatedAtMs) saveTimer();
  }

  function handleCollectionChange({ data }, { data: previousData }) {
    const wasDeleted = data === null && previousData !== null;
    if (wasDeleted) {
      store.setState({ timer: DEFAULT_TIMER });
    } else if (data !== null && getTimer() === DEFAULT_TIMER) {
      store.setState({ timer: data });
      advance(Date.now());
    }
  }

  return {
    store,
    getTimer,
    saveTimer,
    advance,

    /** Applies `command(timer, nowMs)`, saves the result and returns it. */
    dispatch(command) {
      store.setState({ timer: command(getTimer(), Date.now()) });
      saveTimer();
      return getTimer();
    },

    /** Restores the stored timer and follows its deletion. Returns an unsubscribe function. */
    connect() {
      collection.load();
      return collection.store.subscribe(handleCollectionChange);
    },
  };
}

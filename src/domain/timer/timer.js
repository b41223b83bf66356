import { BREW_METHODS } from '../recipe/brewMethods';
import { getElapsedMs } from '../time/getElapsedMs';
import { createStages, getDurationMs } from './stages';

export const TIMER_STATUSES = ['idle', 'running', 'paused', 'finished'];

/** A timer is reset once this much time has passed since its end. */
const RETENTION_MS = 30 * 60 * 1000;

/** The Stop button replaces Start, so an earlier press is the second half of a double tap. */
const MIN_STOP_ELAPSED_MS = 1000;

/**
 * `elapsedMs` is the brew time as of the clock reading `updatedAtMs`. `lastRecipes` holds the
 * previous recipe of each method.
 */
export function createTimer(recipe) {
  return { recipe, lastRecipes: {}, status: 'idle', elapsedMs: 0, updatedAtMs: 0 };
}

export function resetTimer(timer) {
  return { ...timer, status: 'idle', elapsedMs: 0 };
}

export function loadRecipe(timer, recipe) {
  const lastRecipes = { ...timer.lastRecipes, [timer.recipe.method]: timer.recipe };
  return { ...resetTimer(timer), recipe, lastRecipes };
}

export function selectMethod(timer, method) {
  if (method === timer.recipe.method) return timer;
  return loadRecipe(timer, timer.lastRecipes[method] ?? BREW_METHODS[method].defaultRecipe);
}

/** An espresso counts up until it is stopped; the other methods finish after their last stage. */
export function isOpenEnded(timer) {
  return timer.recipe.method === 'espresso';
}

/** Returns the stages of `timer` and its position in them. */
export function getProgress(timer) {
  const stages = createStages(timer.recipe);
  const stageEndTimesMs = stages.map((_, index) => getDurationMs(stages.slice(0, index + 1)));
  const pendingIndex = stageEndTimesMs.findIndex((endMs) => timer.elapsedMs < endMs);
  const stageIndex = pendingIndex === -1 ? stages.length - 1 : pendingIndex;
  return {
    stages,
    stageIndex,
    stageRemainingMs: Math.max(0, stageEndTimesMs[stageIndex] - timer.elapsedMs),
    durationMs: getDurationMs(stages),
  };
}

/** Brings `timer` up to `nowMs`. The result does not depend on how often this is called. */
export function advanceTimer(timer, nowMs) {
  if (timer.status === 'finished' && nowMs - timer.updatedAtMs > RETENTION_MS) {
    return resetTimer(timer);
  }
  if (timer.status !== 'running') return timer;

  const elapsedMs = getElapsedMs(timer, nowMs);
  const durationMs = getDurationMs(createStages(timer.recipe));
  const overrunMs = elapsedMs - durationMs;
  if (overrunMs > RETENTION_MS) return resetTimer(timer);
  if (overrunMs >= 0 && !isOpenEnded(timer)) {
    return { ...timer, status: 'finished', elapsedMs: durationMs, updatedAtMs: nowMs - overrunMs };
  }
  return { ...timer, elapsedMs, updatedAtMs: nowMs };
}

/** Starts an idle timer, resumes a paused one and restarts a finished one. */
export function startTimer(timer, nowMs) {
  if (timer.status === 'running') return timer;
  const elapsedMs = timer.status === 'paused' ? timer.elapsedMs : 0;
  return { ...timer, status: 'running', elapsedMs, updatedAtMs: nowMs };
}

export function pauseTimer(timer, nowMs) {
  const currentTimer = advanceTimer(timer, nowMs);
  return currentTimer.status === 'running' ? { ...currentTimer, status: 'paused' } : currentTimer;
}

export function isInProgress(timer) {
  return timer.status === 'running' || timer.status === 'paused';
}

export function stopTimer(timer, nowMs) {
  const currentTimer = advanceTimer(timer, nowMs);
  const isDoubleTap =
    currentTimer.status === 'running' && currentTimer.elapsedMs < MIN_STOP_ELAPSED_MS;
  if (!isInProgress(currentTimer) || isDoubleTap) return currentTimer;
  return { ...currentTimer, status: 'finished', updatedAtMs: nowMs };
}

/** Jumps to the end of the current stage. An espresso never skips: its time is a measurement. */
export function skipStage(timer, nowMs) {
  const currentTimer = advanceTimer(timer, nowMs);
  if (!isInProgress(currentTimer) || isOpenEnded(currentTimer)) return currentTimer;

  const { stageRemainingMs, durationMs } = getProgress(currentTimer);
  const elapsedMs = currentTimer.elapsedMs + stageRemainingMs;
  const status = elapsedMs === durationMs ? 'finished' : currentTimer.status;
  return { ...currentTimer, status, elapsedMs, updatedAtMs: nowMs };
}

/** Returns 'finish', 'stage' or null: one cue at most, however many stages were crossed. */
export function getCue(previousTimer, timer) {
  if (!isInProgress(previousTimer) || timer.status === 'idle') return null;
  if (timer.status === 'finished') return 'finish';
  return getProgress(timer).stageIndex > getProgress(previousTimer).stageIndex ? 'stage' : null;
}

import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/input';
import { getElapsedMs } from '../time/getElapsedMs';
import { getDeadlinesMs, MARK_IDS } from './marks';

/** Returns a running drill. Its `status` later becomes `finished` or `discarded`. */
export function createRun({ drinkId, mode, nowMs }) {
  return { status: 'running', drinkId, mode, elapsedMs: 0, updatedAtMs: nowMs, markTimesMs: {} };
}

/** Returns the id of the first mark that is neither made nor missed, or null after the last. */
export function getPendingMarkId(markTimesMs) {
  return MARK_IDS.find((markId) => !(markId in markTimesMs)) ?? null;
}

function setMarkTimes(run, addedTimesMs) {
  const markTimesMs = { ...run.markTimesMs, ...addedTimesMs };
  return { ...run, markTimesMs, status: getPendingMarkId(markTimesMs) ? 'running' : 'finished' };
}

function expireMarks(run) {
  const markId = getPendingMarkId(run.markTimesMs);
  if (markId === null || run.elapsedMs < getDeadlinesMs(run)[markId]) return run;
  // Without steam, none of the later marks can happen.
  if (markId === 'steamOn') {
    return setMarkTimes(run, { steamOn: null, roll: null, steamOff: null, wipe: null });
  }
  return expireMarks(setMarkTimes(run, { [markId]: null }));
}

function advanceRun(run, nowMs) {
  return expireMarks({ ...run, elapsedMs: getElapsedMs(run, nowMs), updatedAtMs: nowMs });
}

function recordMark(run) {
  const isDoubleTap = Object.values(run.markTimesMs).some(
    (timeMs) => timeMs !== null && run.elapsedMs - timeMs < DOUBLE_TAP_INTERVAL_MS
  );
  if (isDoubleTap) return run;
  return setMarkTimes(run, { [getPendingMarkId(run.markTimesMs)]: run.elapsedMs });
}

/** Advances the run to `event.nowMs`, then applies `event.type` if it is `mark` or `background`. */
export function reduceRun(previousRun, event) {
  if (previousRun.status !== 'running') return previousRun;
  const run = advanceRun(previousRun, event.nowMs);
  if (run.status !== 'running') return run;

  switch (event.type) {
    case 'mark':
      return recordMark(run);
    case 'background':
      return { ...run, status: 'discarded' };
    default:
      return run;
  }
}

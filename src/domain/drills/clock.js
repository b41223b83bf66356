/** Two presses closer together than this are one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns `state.elapsedMs` advanced to `nowMs`. A device clock that is set back adds no time. */
export function getElapsedMs(state, nowMs) {
  'worklet';
  return state.elapsedMs + Math.max(0, nowMs - state.updatedAtMs);
}

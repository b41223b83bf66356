/** Returns `state.elapsedMs` advanced to `nowMs`. A device clock that is set back adds no time. */
export function getElapsedMs(state, nowMs) {
  'worklet';
  return state.elapsedMs + Math.max(0, nowMs - state.updatedAtMs);
}

/** The inclusive range of shot times, in seconds, that needs no grind change. */
export const SHOT_WINDOW = { minSeconds: 25, maxSeconds: 32 };

/** Truncates to tenths, as a stopwatch does, so the record equals the last readout. */
export function getShotSeconds(elapsedMs) {
  return Math.floor(elapsedMs / 100) / 10;
}

/** Returns 'fast', 'inWindow' or 'slow'. */
export function classifyShotTime(seconds) {
  if (seconds < SHOT_WINDOW.minSeconds) return 'fast';
  return seconds > SHOT_WINDOW.maxSeconds ? 'slow' : 'inWindow';
}

import { classifyInRange } from '../numbers/classifyInRange';

/** The inclusive range of shot times, in seconds, that needs no grind change. */
export const SHOT_WINDOW = { min: 25, max: 32 };

export const SHOT_WINDOW_TEXT = `${SHOT_WINDOW.min}–${SHOT_WINDOW.max} s`;

/** Truncates to tenths, as a stopwatch does, so the record equals the last readout. */
export function getShotSeconds(elapsedMs) {
  return Math.floor(elapsedMs / 100) / 10;
}

/** Returns 'low', 'within' or 'high'. */
export function classifyShotTime(seconds) {
  return classifyInRange(seconds, SHOT_WINDOW);
}

export function describeShotTime(seconds) {
  const descriptions = {
    low: `Faster than ${SHOT_WINDOW_TEXT}`,
    within: `Inside ${SHOT_WINDOW_TEXT}`,
    high: `Slower than ${SHOT_WINDOW_TEXT}`,
  };
  return descriptions[classifyShotTime(seconds)];
}

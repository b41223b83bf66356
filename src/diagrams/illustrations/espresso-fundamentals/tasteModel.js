import { SHOT_WINDOW } from '../../../domain/shots/shotTime';

// An illustrative coffee. Its extraction rises with both shot time and yield.

export const SECONDS_RANGE = [16, 41];
export const YIELD_RANGE_G = [30, 42];

const CENTER_YIELD_G = 36;
/** At CENTER_YIELD_G the balanced times equal SHOT_WINDOW. Each extra gram shortens them by this. */
const SECONDS_PER_GRAM = 1.15;

/** Returns the `[min, max]` shot times that taste balanced at `yieldG`. */
export function getBalancedSeconds(yieldG) {
  const shift = (CENTER_YIELD_G - yieldG) * SECONDS_PER_GRAM;
  return [SHOT_WINDOW.min + shift, SHOT_WINDOW.max + shift];
}

/** Returns a key of TASTE_LABELS. */
export function getTaste({ seconds, yieldG, isChanneling }) {
  if (isChanneling) return 'sourAndBitter';
  const [minSeconds, maxSeconds] = getBalancedSeconds(yieldG);
  if (seconds < minSeconds) return 'sour';
  return seconds > maxSeconds ? 'bitter' : 'balanced';
}

import { clamp } from './clamp';

/** Returns the position of `value` in the range, from 0 at or below `min` to 1 at or above `max`. */
export function getRangeFraction(value, { min, max }) {
  return clamp((value - min) / (max - min), 0, 1);
}

/** Returns 'low', 'within' or 'high'. Both bounds are inclusive. */
export function classifyInRange(value, { min, max }) {
  if (value < min) return 'low';
  if (value > max) return 'high';
  return 'within';
}

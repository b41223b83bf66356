/** `formatCount(2, 'lesson')` returns "2 lessons". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `formatCount(2, 'lesson')` returns "2 lessons". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

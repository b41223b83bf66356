/** Returns the theme token for a grade from `gradeMark`: full, partial or no credit. */
export function getGradeColor({ timing, points }) {
  if (timing === 'onTime') return 'success';
  return points > 0 ? 'accent' : 'danger';
}

function formatRate(results, isSuccess) {
  if (results.length === 0) return 'n/a';
  const successCount = results.filter(isSuccess).length;
  return `${((100 * successCount) / results.length).toFixed(1)}% (${successCount}/${results.length})`;
}

/** `rankLessons(question)` returns lesson ids, best first, or none for a refusal. */
export function measureAccuracy(cases, rankLessons) {
  const results = cases.map(({ question, expectedLessonIds }) => ({
    expectedLessonIds,
    lessonIds: rankLessons(question),
  }));
  const inScope = results.filter((result) => result.expectedLessonIds.length > 0);
  const outOfScope = results.filter((result) => result.expectedLessonIds.length === 0);
  const isInTop = (count) => (result) =>
    result.lessonIds.slice(0, count).some((id) => result.expectedLessonIds.includes(id));
  const isRefused = (result) => result.lessonIds.length === 0;

  return {
    'Top 1': formatRate(inScope, isInTop(1)),
    'Top 3': formatRate(inScope, isInTop(3)),
    'Out of scope refused': formatRate(outOfScope, isRefused),
    'In scope refused': formatRate(inScope, isRefused),
    Errors:
      results.length - inScope.filter(isInTop(1)).length - outOfScope.filter(isRefused).length,
  };
}

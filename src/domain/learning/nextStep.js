function findStepInModule({ module, unopenedCount, isPassed }, records, firstIndex) {
  if (isPassed) return null;
  const findLesson = (lessonIds, fieldName) =>
    lessonIds.find(
      (lessonId) => !records.some((record) => record.lessonId === lessonId && record[fieldName])
    );

  const lessonId = findLesson(module.lessonIds.slice(firstIndex), 'done');
  if (lessonId) return { type: 'lesson', lessonId };
  if (unopenedCount > 0)
    return { type: 'lesson', lessonId: findLesson(module.lessonIds, 'opened') };
  return { type: 'check', moduleId: module.id };
}

/**
 * Returns where the learner continues: `{ type: 'lesson', lessonId }`, `{ type: 'check', moduleId }`
 * or `{ type: 'certificate' }`. The search starts at the most recently touched lesson and skips
 * modules that are passed.
 */
export function getNextStep(moduleSummaries, records) {
  const lastLessonId = records.at(-1)?.lessonId;
  const currentSummary = moduleSummaries.find(({ module }) =>
    module.lessonIds.includes(lastLessonId)
  );
  const currentStep =
    currentSummary &&
    findStepInModule(
      currentSummary,
      records,
      currentSummary.module.lessonIds.indexOf(lastLessonId)
    );
  if (currentStep) return currentStep;

  const nextSummary = moduleSummaries.find((summary) => !summary.isPassed);
  return nextSummary ? findStepInModule(nextSummary, records, 0) : { type: 'certificate' };
}

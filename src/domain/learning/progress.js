/** Applies `changes` to the record of `lessonId` and moves it last: `records` is in order of use. */
export function updateLessonProgress(records, lessonId, changes, nowMs) {
  const record = records.find((other) => other.lessonId === lessonId);
  const updatedAt = new Date(nowMs).toISOString();
  return [
    ...records.filter((other) => other !== record),
    { lessonId, opened: true, done: record?.done ?? false, ...changes, updatedAt },
  ];
}

function countLessons(module, records, fieldName) {
  return records.filter((record) => record[fieldName] && module.lessonIds.includes(record.lessonId))
    .length;
}

/** Returns `{ module, doneCount, unopenedCount, bestScore, isPassed }`; `bestScore` may be null. */
function summarizeModule(module, records, attempts) {
  const moduleAttempts = attempts.filter((attempt) => attempt.moduleId === module.id);
  const scores = moduleAttempts.map((attempt) => attempt.score);
  return {
    module,
    doneCount: countLessons(module, records, 'done'),
    unopenedCount: module.lessonIds.length - countLessons(module, records, 'opened'),
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
    isPassed: moduleAttempts.some((attempt) => attempt.passed),
  };
}

/** Returns `{ moduleSummaries, doneCount, passedCount, isComplete }`. */
export function summarizeCourse(modules, records, attempts) {
  const moduleSummaries = modules.map((module) => summarizeModule(module, records, attempts));
  const passedCount = moduleSummaries.filter((summary) => summary.isPassed).length;
  return {
    moduleSummaries,
    doneCount: moduleSummaries.reduce((total, summary) => total + summary.doneCount, 0),
    passedCount,
    isComplete: passedCount === modules.length,
  };
}

/** Returns a module summary as one sentence, for screen readers. */
export function describeModuleProgress({ module, doneCount, bestScore, isPassed, isLocked }) {
  const parts = [module.title, `${doneCount} of ${module.lessonIds.length} lessons`];
  if (isPassed) parts.push(`check passed with ${bestScore}%`);
  if (isLocked) parts.push('needs Pro');
  return parts.join(', ');
}

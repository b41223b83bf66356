const INTERVAL_DAYS = [1, 3, 7];

/** Returns the start of the local day that is `dayCount` days after `nowMs`. */
function getDueAt(nowMs, dayCount) {
  const now = new Date(nowMs);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayCount).toISOString();
}

/** Makes each of `questionIds` due at once, restarting any schedule that it had. */
export function scheduleMisses(items, questionIds, nowMs) {
  const dueAt = getDueAt(nowMs, 0);
  return [
    ...items.filter((item) => !questionIds.includes(item.questionId)),
    ...questionIds.map((questionId) => ({ questionId, correctCount: 0, dueAt })),
  ];
}

/** Returns the days until `item` is due after a correct answer, or null if that retires it. */
export function getNextIntervalDays(item) {
  return INTERVAL_DAYS[item.correctCount] ?? null;
}

export function recordPracticeAnswer(items, questionId, isCorrect, nowMs) {
  if (!isCorrect) return scheduleMisses(items, [questionId], nowMs);
  return items.flatMap((item) => {
    if (item.questionId !== questionId) return item;
    const dayCount = getNextIntervalDays(item);
    if (dayCount === null) return [];
    return { questionId, correctCount: item.correctCount + 1, dueAt: getDueAt(nowMs, dayCount) };
  });
}

/** Returns the due `items` whose question is in one of `modules`. */
export function getDueItems(items, modules, nowMs) {
  const questionIds = new Set(modules.flatMap((module) => module.checkQuestionIds));
  const isDue = (item) => item.correctCount === 0 || Date.parse(item.dueAt) <= nowMs;
  return items.filter((item) => questionIds.has(item.questionId) && isDue(item));
}

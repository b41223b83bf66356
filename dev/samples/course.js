import { LESSONS, MODULES } from '../../src/curriculum/outline';
import { getModuleQuestions, getQuestion } from '../../src/curriculum/questions';
import { createDraft, getMisses, gradeDraft } from '../../src/domain/learning/check';
import { scheduleMisses } from '../../src/domain/learning/practice';
import { createSeededRandom } from '../../src/domain/random/seededRandom';
import { getPastTimestamp } from '../seed';

/** Returns progress records that mark the first `lessonCount` lessons of the course done. */
export function createLessonProgress(lessonCount, nowMs) {
  const updatedAt = getPastTimestamp(nowMs, 1);
  return LESSONS.slice(0, lessonCount).map(({ id }) => ({
    lessonId: id,
    opened: true,
    done: true,
    updatedAt,
  }));
}

function createAttempt(module, missCount, nowMs) {
  const draft = createDraft({
    id: `attempt-${module.id}`,
    moduleId: module.id,
    questions: getModuleQuestions(module.id),
    attempts: [],
    getRandomNumber: createSeededRandom(module.order),
  });
  const items = draft.items.map((item, index) => {
    const { correctIndex, options } = getQuestion(item.questionId);
    return {
      ...item,
      answer: index < missCount ? (correctIndex + 1) % options.length : correctIndex,
    };
  });
  const takenAt = getPastTimestamp(nowMs, MODULES.length - module.order + 1);
  return gradeDraft({ ...draft, items }, getQuestion, Date.parse(takenAt));
}

/** Returns `passedCount` passed modules, and `extraLessonCount` done lessons after them. */
export function createCourseSamples(nowMs, { passedCount, extraLessonCount }) {
  const passedModules = MODULES.slice(0, passedCount);
  const lessonCount = passedModules.flatMap((module) => module.lessonIds).length + extraLessonCount;
  const attempts = passedModules.map((module, index) =>
    createAttempt(module, (index + 1) % 3, nowMs)
  );
  const misses = attempts.flatMap((attempt) => getMisses(attempt, getQuestion));

  return {
    lessonProgress: createLessonProgress(lessonCount, nowMs),
    checkAttempt: attempts,
    practiceItem: scheduleMisses(
      [],
      misses.map(({ question }) => question.id),
      nowMs
    ),
  };
}

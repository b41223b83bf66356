import { MAX_HISTORY_LENGTH } from '../../constants/limits';
import { shuffleItems } from '../random/shuffle';

export const CHECK_LENGTH = 10;
export const PASS_SCORE = 80;

/** Draws CHECK_LENGTH of `questions`: at least one of each lesson, and the least seen first. */
export function drawQuestions(questions, attempts, getRandomNumber) {
  const seenIds = attempts.flatMap((attempt) => attempt.questionIds);
  const candidates = shuffleItems(questions, getRandomNumber)
    .map((question, index) => ({
      question,
      index,
      seenCount: seenIds.filter((id) => id === question.id).length,
    }))
    .sort((a, b) => a.seenCount - b.seenCount || a.index - b.index)
    .map(({ question }) => question);

  const lessonIds = [...new Set(questions.map((question) => question.lessonId))];
  const required = lessonIds.map((lessonId) =>
    candidates.find((question) => question.lessonId === lessonId)
  );
  const others = candidates.filter((question) => !required.includes(question));
  return shuffleItems([...required, ...others].slice(0, CHECK_LENGTH), getRandomNumber);
}

/** Returns the authored indexes of the options of `question`, in a random display order. */
export function shuffleOptions(question, getRandomNumber) {
  return shuffleItems([...question.options.keys()], getRandomNumber);
}

export function createDraft({ id, moduleId, questions, attempts, getRandomNumber }) {
  const items = drawQuestions(questions, attempts, getRandomNumber).map((question) => ({
    questionId: question.id,
    optionOrder: shuffleOptions(question, getRandomNumber),
    answer: null,
  }));
  return { id, moduleId, pageIndex: 0, items };
}

/** Returns false if `draft` was already submitted, or refers to a question that no longer exists. */
export function canResumeDraft(draft, questions, attempts) {
  const isKnown = (item) => questions.some((question) => question.id === item.questionId);
  return (
    draft.pageIndex < draft.items.length &&
    draft.items.every(isKnown) &&
    !attempts.some(({ id }) => id === draft.id)
  );
}

/** Records `answer`, an index in the authored order, for the current page. */
export function answerQuestion(draft, answer) {
  const items = draft.items.map((item, index) =>
    index === draft.pageIndex ? { ...item, answer } : item
  );
  return { ...draft, items };
}

/** Returns `{ question, answer }` for each wrong answer whose question still exists. */
export function getMisses({ questionIds, answers }, getQuestion) {
  return questionIds
    .map((questionId, index) => ({ question: getQuestion(questionId), answer: answers[index] }))
    .filter(({ question, answer }) => question && answer !== question.correctIndex);
}

export function gradeDraft(draft, getQuestion, nowMs) {
  const questionIds = draft.items.map((item) => item.questionId);
  const answers = draft.items.map((item) => item.answer);
  const correctCount = questionIds.length - getMisses({ questionIds, answers }, getQuestion).length;
  const score = Math.round((100 * correctCount) / questionIds.length);
  const takenAt = new Date(nowMs).toISOString();
  return {
    id: draft.id,
    moduleId: draft.moduleId,
    score,
    passed: score >= PASS_SCORE,
    questionIds,
    answers,
    takenAt,
  };
}

/** Appends `attempt`. Keeps each module's first pass and best attempt, and the latest attempts. */
export function addAttempt(attempts, attempt) {
  const allAttempts = [...attempts.filter(({ id }) => id !== attempt.id), attempt];
  const keptAttempts = new Set(allAttempts.slice(-MAX_HISTORY_LENGTH));
  for (const moduleId of new Set(allAttempts.map((other) => other.moduleId))) {
    const moduleAttempts = allAttempts.filter((other) => other.moduleId === moduleId);
    keptAttempts.add(moduleAttempts.find((other) => other.passed));
    keptAttempts.add(
      moduleAttempts.reduce((best, other) => (other.score > best.score ? other : best))
    );
  }
  return allAttempts.filter((other) => keptAttempts.has(other));
}

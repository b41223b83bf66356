import fc from 'fast-check';

import { createSeededRandom } from '../random/seededRandom';
import { addAttempt, canResumeDraft, createDraft, drawQuestions, gradeDraft } from './check';

const QUESTIONS = Array.from({ length: 30 }, (_, index) => ({
  id: `question-${index}`,
  lessonId: `lesson-${index % 6}`,
  options: ['a', 'b', 'c', 'd'],
  correctIndex: 2,
}));
const getQuestion = (id) => QUESTIONS.find((question) => question.id === id);
const randomArbitrary = fc.integer().map(createSeededRandom);

function createAnsweredDraft(correctCount) {
  const draft = createDraft({
    id: 'a',
    moduleId: 'm',
    questions: QUESTIONS,
    attempts: [],
    getRandomNumber: createSeededRandom(1),
  });
  return {
    ...draft,
    items: draft.items.map((item, index) => ({ ...item, answer: index < correctCount ? 2 : 0 })),
  };
}

test('draws 10 distinct questions', () => {
  fc.assert(
    fc.property(randomArbitrary, (getRandomNumber) => {
      expect(new Set(drawQuestions(QUESTIONS, [], getRandomNumber)).size).toBe(10);
    })
  );
});

test('draws from every lesson, whatever was seen before', () => {
  fc.assert(
    fc.property(
      randomArbitrary,
      fc.subarray(QUESTIONS.map(({ id }) => id)),
      (getRandomNumber, questionIds) => {
        const drawn = drawQuestions(QUESTIONS, [{ questionIds }], getRandomNumber);
        expect(new Set(drawn.map((question) => question.lessonId)).size).toBe(6);
      }
    )
  );
});

test('draws unseen questions first', () => {
  const questionIds = QUESTIONS.slice(0, 18).map(({ id }) => id);
  fc.assert(
    fc.property(randomArbitrary, (getRandomNumber) => {
      const drawn = drawQuestions(QUESTIONS, [{ questionIds }], getRandomNumber);
      expect(drawn.filter(({ id }) => questionIds.includes(id))).toEqual([]);
    })
  );
});

test('shuffles the options', () => {
  const firstOptions = createAnsweredDraft(0).items.map((item) => item.optionOrder[0]);

  expect(new Set(firstOptions).size).toBeGreaterThan(1);
});

test.each([
  [7, 70, false],
  [8, 80, true],
])('grades %d correct answers as %d, passed: %s', (correctCount, score, passed) => {
  expect(gradeDraft(createAnsweredDraft(correctCount), getQuestion, 0)).toMatchObject({
    score,
    passed,
  });
});

test('does not resume a draft that was already submitted', () => {
  expect(canResumeDraft(createAnsweredDraft(8), QUESTIONS, [{ id: 'a' }])).toBe(false);
});

test('does not resume a draft whose questions were removed', () => {
  expect(canResumeDraft(createAnsweredDraft(8), [], [])).toBe(false);
});

test('keeps the first pass, the best attempt and the latest 200', () => {
  const scores = [50, 80, 90, 100, ...Array(250).fill(60)];
  const attempts = scores
    .map((score, id) => ({ id, moduleId: 'm', score, passed: score >= 80 }))
    .reduce(addAttempt, []);

  expect(attempts.map((attempt) => attempt.score)).toEqual([80, 100, ...Array(200).fill(60)]);
});

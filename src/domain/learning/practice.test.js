import { getDueItems, recordPracticeAnswer, scheduleMisses } from './practice';

const MODULES = [{ checkQuestionIds: ['q'] }];
const getNoonMs = (day) => new Date(2027, 2, day, 12).getTime();
const isDue = (items, day) => getDueItems(items, MODULES, getNoonMs(day)).length > 0;

function answerCorrectly(days) {
  const missedItems = scheduleMisses([], ['q'], getNoonMs(1));
  return days.reduce(
    (items, day) => recordPracticeAnswer(items, 'q', true, getNoonMs(day)),
    missedItems
  );
}

test('makes a missed question due at once', () => {
  expect(isDue(answerCorrectly([]), 1)).toBe(true);
});

test.each([
  [[1], 2],
  [[1, 2], 5],
  [[1, 2, 5], 12],
])('after correct answers on days %j, is next due on day %d', (days, dueDay) => {
  const items = answerCorrectly(days);

  expect(isDue(items, dueDay - 1)).toBe(false);
  expect(isDue(items, dueDay)).toBe(true);
});

test('retires a question after the fourth correct answer', () => {
  expect(answerCorrectly([1, 2, 5, 12])).toEqual([]);
});

test('restarts the schedule after a wrong answer', () => {
  const items = recordPracticeAnswer(answerCorrectly([1, 2]), 'q', false, getNoonMs(5));

  expect(items).toMatchObject([{ questionId: 'q', correctCount: 0 }]);
});

test('leaves out questions of other modules', () => {
  expect(getDueItems(answerCorrectly([]), [], getNoonMs(1))).toEqual([]);
});

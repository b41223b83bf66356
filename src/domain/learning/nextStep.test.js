import { getNextStep } from './nextStep';
import { summarizeCourse, updateLessonProgress } from './progress';

const MODULES = [
  { id: 'first', lessonIds: ['a', 'b'] },
  { id: 'second', lessonIds: ['c', 'd'] },
];

/** `visits` is a list of `[lessonId, done]`, oldest first. */
function getStepAfter(visits, passedModuleIds = []) {
  const records = visits.reduce(
    (data, [lessonId, done]) => updateLessonProgress(data, lessonId, { done }, 0),
    []
  );
  const attempts = passedModuleIds.map((moduleId) => ({ moduleId, score: 80, passed: true }));
  return getNextStep(summarizeCourse(MODULES, records, attempts).moduleSummaries, records);
}

test('continues the lesson that was opened last', () => {
  expect(
    getStepAfter([
      ['a', false],
      ['d', false],
    ])
  ).toEqual({ type: 'lesson', lessonId: 'd' });
});

test('moves past a lesson that is done', () => {
  expect(getStepAfter([['a', true]])).toEqual({ type: 'lesson', lessonId: 'b' });
});

test('returns to an unopened lesson before the check', () => {
  expect(getStepAfter([['b', true]])).toEqual({ type: 'lesson', lessonId: 'a' });
});

test('offers the check after the last lesson', () => {
  expect(
    getStepAfter([
      ['a', true],
      ['b', true],
    ])
  ).toEqual({ type: 'check', moduleId: 'first' });
});

test('starts the next module after a pass', () => {
  expect(
    getStepAfter(
      [
        ['a', true],
        ['b', true],
      ],
      ['first']
    )
  ).toEqual({ type: 'lesson', lessonId: 'c' });
});

test('offers the certificate when every module is passed', () => {
  expect(getStepAfter([['d', true]], ['first', 'second'])).toEqual({ type: 'certificate' });
});

import { screen } from '@testing-library/react-native';

import { createLessonProgress } from '../../../dev/samples/course';
import { answerCheck, answerQuestion, getVisibleQuestion } from '../../../test/learning';
import { press, renderApp } from '../../../test/renderApp';
import { failNextRead, failWrites, readStoredData } from '../../../test/storage';
import { getLesson } from '../../curriculum/outline';

const PATH = '/learn/coffee-origins/check';

function renderCheck() {
  return renderApp({
    path: PATH,
    data: { lessonProgress: createLessonProgress(6, Date.now()) },
  });
}

async function takeCheck(correctCount) {
  const missedQuestions = await answerCheck(correctCount);
  await press('Submit');
  return missedQuestions;
}

describe('acceptance check 5: check pass and fail', () => {
  test('7 of 10 fails at 70%, with links to the missed lessons', async () => {
    await renderCheck();

    const missedQuestions = await takeCheck(7);

    expect(screen.getByText('70%')).toBeOnTheScreen();
    expect(screen.getByText('Not passed yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('link').map((link) => link.props.accessibilityLabel)).toEqual(
      missedQuestions.map(({ lessonId }) => `Lesson: ${getLesson(lessonId).title}`)
    );
  });

  test('8 of 10 marks the module passed', async () => {
    await renderCheck();

    await takeCheck(8);
    await press('Close');

    expect(
      screen.getByRole('button', { name: /Coffee Origins.*check passed with 80%/ })
    ).toBeOnTheScreen();
  });
});

test('keeps a pass after a failed retake', async () => {
  await renderCheck();
  await takeCheck(8);

  await press('Retake');
  await takeCheck(5);

  expect(screen.getByText('Your earlier pass still counts.')).toBeOnTheScreen();
});

test('disables Next until the question is answered', async () => {
  await renderCheck();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('resumes an unfinished check after a restart', async () => {
  await renderCheck();
  const question = await answerQuestion(true);
  await press('Next');

  await renderApp({ path: PATH });
  await press('Back');

  expect(
    screen.getByRole('radio', { name: question.options[question.correctIndex] })
  ).toBeChecked();
});

test('keeps an unfinished check that cannot be read', async () => {
  await renderCheck();
  await answerQuestion(true);
  await press('Next');
  failNextRead('checkDraft');

  await renderApp({ path: PATH });

  expect(await readStoredData('checkDraft')).toMatchObject([{ pageIndex: 1 }]);
});

test('keeps the answers when the result cannot be saved', async () => {
  await renderCheck();
  const restoreWrites = failWrites('checkAttempt');
  await takeCheck(9);
  expect(screen.getByText(/couldn't save that/)).toBeOnTheScreen();

  restoreWrites();
  await press('Submit');

  expect(await readStoredData('checkAttempt')).toMatchObject([{ score: 90 }]);
});

test('refuses a link to the check while lessons are unopened', async () => {
  await renderApp({ path: PATH });

  expect(
    screen.getByText('Open 6 more lessons in Coffee Origins to take the check.')
  ).toBeOnTheScreen();
});

describe('practice', () => {
  async function renderPractice() {
    await renderCheck();
    await takeCheck(9);
    await press('Close');
    await press(/1 question to practice/);
  }

  test('explains an answer at once', async () => {
    await renderPractice();

    const question = await answerQuestion(false);

    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });

  test('has nothing more due on the day of a correct answer', async () => {
    await renderPractice();

    await answerQuestion(true);
    await press('Finish');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  test('brings a correctly answered question back the next day', async () => {
    await renderPractice();
    const question = await answerQuestion(true);
    await press('Finish');

    jest.setSystemTime(new Date(2027, 2, 3, 7));
    await renderApp({ path: '/practice' });

    expect(getVisibleQuestion()).toBe(question);
  });
});

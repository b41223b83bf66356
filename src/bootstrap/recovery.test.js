import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createLessonProgress } from '../../dev/samples/course';
import { press, renderApp } from '../../test/renderApp';
import { failReads } from '../../test/storage';
import * as nextStep from '../domain/learning/nextStep';

const createData = (...extraRecords) => ({
  lessonProgress: [...createLessonProgress(2, Date.now()), ...extraRecords],
});
const queryProgress = () =>
  screen.queryByRole('button', { name: 'Coffee Origins, 2 of 6 lessons' });

test('recovers from a render error', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const stepSpy = jest.spyOn(nextStep, 'getNextStep').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ data: createData() });
  stepSpy.mockRestore();
  consoleSpy.mockRestore();

  await press('Start again');

  expect(queryProgress()).toBeOnTheScreen();
});

test('offers a retry after a failed read, instead of an empty course', async () => {
  const restoreReads = failReads('lessonProgress');
  await renderApp({ data: createData() });
  expect(screen.queryByText('Start with Coffee Origins')).toBeNull();

  restoreReads();
  await press('Try again');

  expect(queryProgress()).toBeOnTheScreen();
});

test('keeps the valid records and tells the user about an invalid one', async () => {
  await renderApp({ data: createData({ lessonId: 7 }) });

  expect(queryProgress()).toBeOnTheScreen();
  expect(screen.getByText(/Part of your lesson progress couldn't be read/)).toBeOnTheScreen();
});

test('does not repeat a damage notice that was acknowledged', async () => {
  await renderApp({ data: createData({ lessonId: 7 }) });
  await press('Got it');

  await renderApp();

  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});

test('asks for an update when the data is from a newer release', async () => {
  await AsyncStorage.setItem('demitasse.checkAttempt', '{"version":2,"data":[]}');

  await renderApp();

  expect(screen.getByText('Time for an update')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createLessonProgress } from '../../../dev/samples/course';
import { press, renderApp } from '../../../test/renderApp';
import { failWrites } from '../../../test/storage';

const OFFLINE_NETWORK = { getIsOnline: async () => false, addListener: () => () => {} };
const LESSON_PATH = '/lessons/coffee-plant';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

test('acceptance check 1: offline first launch', async () => {
  await renderApp({ billing: 'unreachable', services: { network: OFFLINE_NETWORK } });

  expect(screen.getAllByRole('button', { name: /0 of 6 lessons/ })).toHaveLength(8);
  expect(screen.queryByText(/sign in|sign up|log in/i)).toBeNull();
  await press('Begin');
  expect(screen.getByRole('heading', { name: 'The coffee plant' })).toBeOnTheScreen();
});

test('acceptance check 4: check gating', async () => {
  const lessonProgress = createLessonProgress(6, Date.now()).slice(1);
  await renderApp({ path: '/learn/coffee-origins', data: { lessonProgress } });
  expect(screen.getByRole('button', { name: 'Knowledge check' })).toBeDisabled();

  await press(/The coffee plant/);
  await press('Go back');

  expect(screen.getByRole('button', { name: 'Knowledge check' })).toBeEnabled();
});

test('continues at the lesson that was left open', async () => {
  await renderApp({ path: LESSON_PATH });

  await renderApp();

  expect(screen.getByRole('button', { name: /^Continue: The coffee plant/ })).toBeOnTheScreen();
});

describe('lesson', () => {
  const getOpenTiers = () =>
    screen.getAllByRole('button', { expanded: true }).map((tier) => tier.props.accessibilityLabel);

  test('opens with only the basics expanded', async () => {
    await renderApp({ path: LESSON_PATH });

    expect(getOpenTiers()).toEqual(['The basics']);
  });

  test('opens at the tier that a link names', async () => {
    await renderApp({ path: `${LESSON_PATH}?tier=deep` });

    expect(getOpenTiers()).toEqual(['The deep end']);
  });

  test('counts toward the module once marked done', async () => {
    await renderApp({ path: LESSON_PATH });

    await press('Mark done');
    await press('Go back');

    expect(
      screen.getByRole('button', { name: 'Coffee Origins, 1 of 6 lessons' })
    ).toBeOnTheScreen();
  });

  test('can be marked not done again', async () => {
    await renderApp({ path: LESSON_PATH });
    await press('Mark done');

    await press('Undo done');

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });

  test('reports progress that could not be saved', async () => {
    await renderApp({ path: LESSON_PATH });
    failWrites('lessonProgress');

    await press('Mark done');

    expect(screen.getByText(/couldn't save that/)).toBeOnTheScreen();
  });

  test('opens a reference in the browser', async () => {
    await renderApp({
      path: `${LESSON_PATH}?tier=references`,
      services: { network: { ...OFFLINE_NETWORK, getIsOnline: async () => true } },
    });

    await press(/Ecophysiology/, 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://doi.org/10.1590/S1677-04202007000400014');
  });

  test('marks references as unavailable offline', async () => {
    await renderApp({
      path: `${LESSON_PATH}?tier=references`,
      services: { network: OFFLINE_NETWORK },
    });

    expect(screen.getAllByText(/Available when online/)).toHaveLength(3);
  });
});

test.each([
  '/lessons/unknown',
  '/lessons/constructor',
  '/learn/unknown',
  '/learn/unknown/check',
  '/unknown',
])('shows Not found for %s', async (path) => {
  await renderApp({ path });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});

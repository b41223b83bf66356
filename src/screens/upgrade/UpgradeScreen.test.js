import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakeBilling';
import { createCourseSamples } from '../../../dev/samples/course';
import { advanceTime, press, renderApp, setAppState, typeText } from '../../../test/renderApp';
import { readStoredData } from '../../../test/storage';

const PRO_MODULE_PATH = '/learn/latte-art-mastery';
const queryUpgrade = () => screen.queryByRole('heading', { name: 'Finish the craft' });

test('acceptance check 7: Pro lock, for a module', async () => {
  await renderApp();

  await press(/Latte Art Mastery/);

  expect(queryUpgrade()).toBeOnTheScreen();
});

test('acceptance check 12: offline grace, for a module', async () => {
  const data = createCourseSamples(Date.now(), { passedCount: 4, extraLessonCount: 2 });
  await renderApp({ path: PRO_MODULE_PATH, billing: 'expired', data });
  expect(queryUpgrade()).toBeOnTheScreen();

  await press('Go back');

  expect(
    screen.getByRole('button', { name: 'Latte Art Mastery, 2 of 6 lessons, needs Pro' })
  ).toBeOnTheScreen();
});

test.each(['/lessons/tulip', `${PRO_MODULE_PATH}/check`])('guards the link %s', async (path) => {
  await renderApp({ path });

  expect(queryUpgrade()).toBeOnTheScreen();
});

test('lands on the tapped module after a purchase', async () => {
  await renderApp({ path: PRO_MODULE_PATH });

  await press('Subscribe yearly');

  expect(screen.getByRole('heading', { name: 'Latte Art Mastery' })).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  await renderApp({ path: '/upgrade' });

  await press('Monthly, $5.99 a month', 'radio');
  await press('Subscribe monthly');

  expect(screen.getByText('Pro, monthly plan')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /Nothing was charged/],
  ['refused', /didn't accept the purchase/],
  ['pending', /Waiting for approval/],
])('explains a %s purchase and stays locked', async (billing, message) => {
  await renderApp({ path: PRO_MODULE_PATH, billing });

  await press('Subscribe yearly');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryUpgrade()).toBeOnTheScreen();
});

test('offers Retry and no price when the store is unreachable', async () => {
  await renderApp({ path: '/upgrade', billing: 'unreachable' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});

test('shows a loading state while a slow store is queried', async () => {
  await renderApp({ path: '/upgrade', billing: 'slow' });

  expect(screen.getByText(/Getting prices/)).toBeOnTheScreen();
});

test('shows prices once a slow store answers', async () => {
  await renderApp({ path: '/upgrade', billing: 'slow' });

  await advanceTime(3000);

  expect(screen.getByText('$39.99')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderApp({ path: '/upgrade' });

  await press('Restore purchases');

  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('unlocks after a restore', async () => {
  const billing = {
    ...createFakeBilling(),
    restore: createFakeBilling({ mode: 'yearly' }).restore,
  };
  await renderApp({ path: PRO_MODULE_PATH, services: { billing } });

  await press('Restore purchases');

  expect(queryUpgrade()).toBeNull();
  expect(screen.getByRole('heading', { name: 'Latte Art Mastery' })).toBeOnTheScreen();
});

test("opens the store's subscription page for a subscriber", async () => {
  const links = { openUrl: jest.fn(async () => {}) };
  await renderApp({ path: '/upgrade', billing: 'yearly', services: { links } });

  await press('Manage subscription');

  expect(links.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

describe('when Pro lapses in the background', () => {
  async function renderAndExpirePro(path) {
    await renderApp({
      path,
      billing: 'monthly',
      services: { billing: createFakeBilling({ mode: 'unreachable' }) },
    });
    jest.setSystemTime(new Date(2027, 5, 1));
    await setAppState('active');
  }

  test('locks the modules on return', async () => {
    await renderAndExpirePro('/learn');

    expect(screen.getAllByRole('button', { name: /needs Pro/ })).toHaveLength(4);
  });

  test('lets an open tool save its result', async () => {
    await renderAndExpirePro('/tools/lab');
    await typeText('TDS', '1.35');
    await typeText('Beverage', '300');
    await typeText('Dose', '20');

    await press('Save result');

    expect(await readStoredData('extractionCalc')).toMatchObject([{ eyPct: 20.25 }]);
  });

  test('locks a tool once it is closed', async () => {
    await renderAndExpirePro('/tools/lab');
    await press('Go back');

    await press(/Extraction lab/);

    expect(queryUpgrade()).toBeOnTheScreen();
  });

  test('lets an open lesson be finished', async () => {
    await renderAndExpirePro('/lessons/tulip');

    await press('Mark done');

    expect(screen.getByRole('button', { name: 'Next lesson' })).toBeOnTheScreen();
  });
});

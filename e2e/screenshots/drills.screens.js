import { press } from '../support/app';
import { setElapsedTime, solveTicket, startDrill } from '../support/drills';
import { defineScreens } from './defineScreens';

const STEAMING = { path: '/tools/steaming', billing: 'monthly' };
const RUSH = { path: '/tools/rush', billing: 'monthly' };
const SAMPLES = { billing: 'monthly', scenario: 'courseInProgress' };

/** `presses` maps each button's name to its elapsed time. */
async function playSteaming(page, presses, endMs) {
  await startDrill(page, 'Start');
  for (const [buttonName, elapsedMs] of Object.entries(presses)) {
    await setElapsedTime(page, elapsedMs);
    await press(page, buttonName);
  }
  await setElapsedTime(page, endMs);
  // Waits for the cue flash of the last mark to end.
  await page.waitForTimeout(1300);
}

async function playRush(page, elapsedMs) {
  await startDrill(page, 'Start rush');
  await setElapsedTime(page, elapsedMs);
}

async function setVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function leaveApp(page, returnMs) {
  await setVisibility(page, 'hidden');
  await setElapsedTime(page, returnMs);
  await setVisibility(page, 'visible');
}

const STRETCH_PRESSES = { Purge: 4100, 'Steam on': 7000 };
const ROLL_PRESSES = { ...STRETCH_PRESSES, 'Start rolling': 13200 };

defineScreens([
  { name: 'steaming-first-use', ...STEAMING },
  { name: 'steaming-with-scores', ...STEAMING, ...SAMPLES },
  { name: 'steaming-ready', ...STEAMING, prepare: (page) => playSteaming(page, {}, 2000) },
  {
    name: 'steaming-stretch',
    ...STEAMING,
    prepare: (page) => playSteaming(page, STRETCH_PRESSES, 10500),
  },
  {
    name: 'steaming-roll',
    ...STEAMING,
    prepare: (page) => playSteaming(page, ROLL_PRESSES, 27500),
  },
  {
    name: 'steaming-by-feel',
    ...STEAMING,
    async prepare(page) {
      await press(page, 'By feel', 'radio');
      await playSteaming(page, ROLL_PRESSES, 19000);
    },
  },
  {
    name: 'steaming-scalded',
    ...STEAMING,
    prepare: (page) => playSteaming(page, ROLL_PRESSES, 60000),
  },
  {
    name: 'steaming-discarded',
    ...STEAMING,
    async prepare(page) {
      await startDrill(page, 'Start');
      await leaveApp(page, 2000);
    },
  },
  {
    name: 'steaming-marks',
    ...SAMPLES,
    path: '/tools/score/sample-steam-2',
    prepare: (page) => page.getByText('Read the lesson').scrollIntoViewIfNeeded(),
  },
  { name: 'steaming-history', ...SAMPLES, path: '/tools/scores/steam' },
  { name: 'rush-first-use', ...RUSH },
  { name: 'rush-with-scores', ...RUSH, ...SAMPLES },
  {
    name: 'rush-playing',
    ...RUSH,
    async prepare(page) {
      await playRush(page, 45000);
      await page
        .getByRole('radio', { name: /Flat white|Cappuccino|Oat latte|Mocha/ })
        .first()
        .click();
    },
  },
  {
    name: 'rush-errors',
    ...RUSH,
    async prepare(page) {
      await playRush(page, 10000);
      await press(page, 'Serve');
    },
  },
  {
    name: 'rush-queue-clear',
    ...RUSH,
    async prepare(page) {
      await playRush(page, 3000);
      await solveTicket(page);
    },
  },
  { name: 'rush-practice', ...RUSH, prepare: (page) => startDrill(page, 'Practice') },
  {
    name: 'rush-practice-finished',
    ...RUSH,
    async prepare(page) {
      await startDrill(page, 'Practice');
      for (const elapsedMs of [1000, 2000, 3000, 4000, 5000]) {
        await setElapsedTime(page, elapsedMs);
        await solveTicket(page);
      }
    },
  },
  {
    name: 'rush-paused',
    ...RUSH,
    async prepare(page) {
      await playRush(page, 20000);
      await press(page, 'Pause');
    },
  },
  {
    name: 'rush-abandoned',
    ...RUSH,
    async prepare(page) {
      await startDrill(page, 'Start rush');
      await leaveApp(page, 31000);
    },
  },
  { name: 'rush-result', ...SAMPLES, path: '/tools/score/sample-rush-2' },
  { name: 'rush-history-empty', ...RUSH, path: '/tools/scores/rush' },
]);

import { expect, test } from '@playwright/test';

import { createSeededRandom } from '../src/domain/random/seededRandom';
import { collectErrors, openApp } from './support/app';
import { chooseAction, formatAction, performAction } from './support/walkActions';

const SEED = Number(process.env.WALK_SEED ?? 1);

// 25 visits of 80 actions each. A visit restarts the app at its path, with the data kept.
const ACTIONS_PER_VISIT = 80;
const ACTION_DURATION_MS = 3000;

const WALKS = [
  {
    name: 'the course',
    paths: [
      '/learn',
      '/lessons/dialing-in',
      '/learn/coffee-origins/check',
      '/practice',
      '/assistant',
    ],
  },
  {
    name: 'the free tools',
    paths: [
      '/tools/calculator',
      '/tools/timer',
      '/tools/timer/shots',
      '/tools/converter',
      '/tools/cupping',
      '/tools',
    ],
  },
  {
    name: 'the Pro tools',
    paths: ['/tools/blend', '/tools/lab', '/tools/steaming', '/tools/rush', '/tools/scores/rush'],
  },
  {
    name: 'reviews and exams',
    paths: ['/reviews/review-2', '/reviews/new', '/reviews', '/exam', '/exam/requests'],
  },
  {
    name: 'the certificate and Profile',
    scenario: 'allModulesPassed',
    paths: ['/certificate', '/upgrade', '/backup', '/profile'],
  },
];

// The error boundary's title, or a value that leaked into the text, with some of its context.
const FAULT_PATTERN =
  /.{0,40}(?:Something spilled|NaN|undefined|(?<![\w.])[-−]0(?![.,]?\d*[1-9])).{0,40}/;

/** Runs in the page. Advances its clock by `durationMs`, and returns its text and its fields' text. */
function advanceClockAndReadText(durationMs) {
  window.walkNowMs += durationMs;
  const values = [...document.querySelectorAll('input, textarea')].map((input) => input.value);
  return [document.body.innerText, ...values].join('\n');
}

/** Keeps the page on localhost, and answers each file chooser with a file from the repository. */
async function isolatePage(page) {
  await page.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
    (route) => route.abort()
  );
  await page.addInitScript(() => {
    window.open = () => new EventTarget();
    // In a browser, expo-linking opens a link by replacing the page.
    window.navigation.addEventListener('navigate', (event) => {
      if (new URL(event.destination.url).origin !== window.location.origin) event.preventDefault();
    });
  });
  page.on('filechooser', (chooser) => {
    const path = chooser.isMultiple() ? 'assets/icon.png' : 'test/fixtures/backupVersion1.zip';
    // The visit can end, and the chooser with it, before the file is set.
    chooser.setFiles(path).catch(() => {});
  });
}

/** Gives the app the same questions, tickets and times on every run. */
function seedPage(page) {
  const randomNumbers = Array.from({ length: 9973 }, createSeededRandom(SEED));
  return page.addInitScript((numbers) => {
    let callCount = 0;
    Math.random = () => numbers[callCount++ % numbers.length];
    // Time passes only between actions, so timers and drills do not depend on the machine.
    window.walkNowMs = Date.now();
    Date.now = () => window.walkNowMs;
  }, randomNumbers);
}

function formatReplay(walkName, path, actions) {
  return [
    `Replay: WALK_SEED=${SEED} npx playwright test --project=e2e -g "random walk through ${walkName}"`,
    `Actions since the app opened at ${path}:`,
    ...actions.map((action, index) => `${index + 1}. ${formatAction(action)}`),
  ].join('\n');
}

test.use({ acceptDownloads: false, reducedMotion: 'reduce' });

for (const { name, scenario = 'courseInProgress', paths } of WALKS) {
  test(`a random walk through ${name} raises no error`, async ({ page }) => {
    test.slow();
    const errors = collectErrors(page);
    await isolatePage(page);
    await seedPage(page);

    for (const [visitIndex, path] of paths.entries()) {
      // One generator for each visit, so that timing in one visit cannot shift the next.
      const getRandomNumber = createSeededRandom(SEED * 100 + visitIndex);
      const actions = [];
      await openApp(page, { path, billing: 'yearly', scenario: visitIndex === 0 && scenario });

      try {
        while (actions.length < ACTIONS_PER_VISIT) {
          actions.push(await chooseAction(page, getRandomNumber));
          await performAction(page, actions.at(-1));
          const pageText = await page.evaluate(advanceClockAndReadText, ACTION_DURATION_MS);
          const faultText = pageText.match(FAULT_PATTERN)?.[0];
          if (faultText) errors.push(`The screen shows "${faultText}"`);
          if (errors.length > 0) break;
        }
      } catch (error) {
        errors.push(error.message);
      }
      expect(errors, formatReplay(name, path, actions)).toEqual([]);
    }
  });
}

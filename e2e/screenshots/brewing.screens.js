import { press, typeText } from '../support/app';
import { defineScreens } from './defineScreens';

const CALCULATOR_PATH = '/tools/calculator';
const TIMER_PATH = '/tools/timer';
const SHOT_LOG_PATH = '/tools/timer/shots';
const scenario = 'courseInProgress';
const CUE_DURATION_MS = 1500;
const START_MS = Date.parse('2027-03-01T08:00:00Z');

/** Starts a brew of `method` and holds the clock `elapsedMs` later. */
async function runTimer(page, method, elapsedMs) {
  await press(page, method, 'radio');
  await page.clock.setFixedTime(START_MS);
  await press(page, 'Start');
  await page.clock.setFixedTime(START_MS + elapsedMs);
  await page.waitForTimeout(CUE_DURATION_MS);
}

defineScreens([
  {
    name: 'calculator-espresso',
    path: CALCULATOR_PATH,
    prepare: (page) => typeText(page, 'Ratio', '2.2'),
  },
  {
    name: 'calculator-invalid',
    path: CALCULATOR_PATH,
    prepare: (page) => typeText(page, 'Dose', '0'),
  },
  {
    name: 'calculator-v60',
    path: CALCULATOR_PATH,
    async prepare(page) {
      await press(page, 'V60', 'radio');
      await press(page, 'Classic 1:16.67', 'radio');
    },
  },
  {
    name: 'calculator-unbrewable',
    path: CALCULATOR_PATH,
    async prepare(page) {
      await press(page, 'French press', 'radio');
      await typeText(page, 'Ratio', '9');
    },
  },
  { name: 'calculator-save', path: CALCULATOR_PATH, prepare: (page) => press(page, 'Save recipe') },
  { name: 'recipes-empty', path: `${CALCULATOR_PATH}/recipes` },
  { name: 'recipes-list', path: `${CALCULATOR_PATH}/recipes`, scenario },
  { name: 'timer-espresso-idle', path: TIMER_PATH, scenario },
  {
    name: 'timer-espresso-running',
    path: TIMER_PATH,
    prepare: (page) => runTimer(page, 'Espresso', 27400),
  },
  { name: 'timer-v60-idle', path: TIMER_PATH, prepare: (page) => press(page, 'V60', 'radio') },
  { name: 'timer-v60-running', path: TIMER_PATH, prepare: (page) => runTimer(page, 'V60', 63000) },
  {
    name: 'timer-v60-finished',
    path: TIMER_PATH,
    prepare: (page) => runTimer(page, 'V60', 210000),
  },
  {
    name: 'timer-french-press-paused',
    path: TIMER_PATH,
    async prepare(page) {
      await runTimer(page, 'French press', 300000);
      await press(page, 'Pause');
    },
  },
  {
    name: 'timer-bar',
    path: TIMER_PATH,
    async prepare(page) {
      await runTimer(page, 'V60', 63000);
      await press(page, 'Go back');
    },
  },
  {
    name: 'shot-form',
    path: TIMER_PATH,
    async prepare(page) {
      await runTimer(page, 'Espresso', 22300);
      await press(page, 'Stop');
      await press(page, 'Sour', 'radio');
      await page.waitForTimeout(CUE_DURATION_MS);
    },
  },
  { name: 'shot-suggestion', path: `${SHOT_LOG_PATH}/sample-shot-4`, scenario },
  { name: 'shot-balanced', path: `${SHOT_LOG_PATH}/sample-shot-5`, scenario },
  { name: 'shot-log-empty', path: SHOT_LOG_PATH },
  { name: 'shot-log', path: SHOT_LOG_PATH, scenario },
]);

import { BREW_METHODS } from '../recipe/brewMethods';
import { getReadout, getRingFraction } from './readout';

function createTimerAt(method, elapsedMs, status = 'running') {
  return { recipe: BREW_METHODS[method].defaultRecipe, status, elapsedMs };
}

test('counts a V60 stage down and shows its target', () => {
  expect(getReadout(createTimerAt('v60', 63400))).toEqual({
    label: 'First pour',
    timeText: '0:12',
    instruction: 'Pour to',
    targetText: '300 g',
    caption: '1:03 of 3:30',
  });
});

test('shows the total time before a French press starts', () => {
  expect(getReadout(createTimerAt('frenchpress', 0, 'idle')).timeText).toBe('9:00');
});

test('counts an espresso up in tenths', () => {
  expect(getReadout(createTimerAt('espresso', 27480)).timeText).toBe('27.4');
});

test.each([
  [24999, 'Aim for 25–32 s'],
  [25000, 'Inside 25–32 s'],
  [32099, 'Inside 25–32 s'],
  [32100, 'Slower than 25–32 s'],
])('captions an espresso at %d ms "%s"', (elapsedMs, expectedCaption) => {
  expect(getReadout(createTimerAt('espresso', elapsedMs)).caption).toBe(expectedCaption);
});

test('labels a paused timer', () => {
  expect(getReadout(createTimerAt('v60', 5000, 'paused')).label).toBe('Paused');
});

test.each([
  ['v60', 63000, 0.6],
  ['v60', 210000, 1],
  ['espresso', 20000, 0.5],
  ['espresso', 90000, 1],
])('fills the %s ring at %d ms to %d', (method, elapsedMs, expectedFraction) => {
  expect(getRingFraction(createTimerAt(method, elapsedMs))).toBeCloseTo(expectedFraction);
});

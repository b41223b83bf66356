import { screen } from '@testing-library/react-native';

import { press, pressTwice, renderApp, shiftClock, typeText } from '../../../../test/renderApp';
import { failWrites, readStoredData } from '../../../../test/storage';

const PATH = '/tools/timer';

async function pullShot(elapsedMs) {
  await renderApp({ path: PATH });
  await press('Start');
  shiftClock(elapsedMs);
  await press('Stop');
}

async function logShot(elapsedMs, taste) {
  await pullShot(elapsedMs);
  await press(taste, 'radio');
  await press('Save shot');
}

test('records the stopped time with the confirmed values', async () => {
  await pullShot(27460);

  await typeText('Yield', '37,5');
  await typeText('Grind setting', '12');
  await press('Bitter', 'radio');
  await press('Save shot');

  expect(await readStoredData('shotRecord')).toMatchObject([
    { seconds: 27.4, doseG: 18, yieldG: 37.5, grindSetting: '12', taste: 'bitter' },
  ]);
});

test('records one shot on a double tap', async () => {
  await pullShot(27000);
  await press('Sour', 'radio');

  await pressTwice('Save shot');

  expect(await readStoredData('shotRecord')).toHaveLength(1);
});

test('keeps the form when the write fails', async () => {
  const restoreWrites = failWrites('shotRecord');

  await logShot(27000, 'Sour');
  restoreWrites();

  expect(screen.getByText(/We couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sour' })).toBeChecked();
});

test('asks before discarding a filled form', async () => {
  await pullShot(27000);
  await press('Sour', 'radio');

  await press('Go back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('repeats the last suggestion on the idle timer', async () => {
  await logShot(20000, 'Sour');

  await press('Go back');

  expect(screen.getByText('Last shot: 20.0 s · Sour')).toBeOnTheScreen();
});

test('disables Save shot until a taste is picked', async () => {
  await pullShot(27000);

  expect(screen.getByRole('button', { name: 'Save shot' })).toBeDisabled();
});

test('keeps an unlogged shot through a restart', async () => {
  await pullShot(27000);

  await renderApp({ path: PATH });
  await press('Log this shot');

  expect(screen.getByText('27.0 s')).toBeOnTheScreen();
});

test('suggests one change', async () => {
  await logShot(20000, 'Sour');

  expect(screen.getByText('Grind finer')).toBeOnTheScreen();
});

test('opens the lesson of the suggestion', async () => {
  await logShot(20000, 'Sour');

  await press(/The lesson that explains why/);

  expect(screen.getByRole('heading', { name: /^Grind and flow/i })).toBeOnTheScreen();
});

test('carries a yield change into the next shot', async () => {
  await logShot(28000, 'Sour');

  await press('Next shot');

  expect(screen.getByLabelText('Extraction, 38 g, 0:20, upcoming')).toBeOnTheScreen();
});

test('saves a balanced shot as a recipe', async () => {
  await logShot(28000, 'Balanced');

  await press('Save recipe');
  await press('Save');

  expect(await readStoredData('recipe')).toMatchObject([{ doseG: 18, yieldG: 36, ratio: 2 }]);
});

test('deletes a shot from the log', async () => {
  await logShot(28000, 'Balanced');
  await press('Shot log');

  await press('Delete 28.0 s · Balanced');
  await press('Delete');

  expect(screen.getByText('No shots yet')).toBeOnTheScreen();
});

test('returns to the open timer from the lesson, instead of stacking another', async () => {
  await logShot(20000, 'Sour');
  await press(/The lesson that explains why/);
  await press(/Open the brew timer/);

  await press('Go back');

  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

test('steps a weight with the decimal separator of the device', async () => {
  await renderApp({ path: PATH, services: { locale: { decimalSeparator: ',' } } });
  await press('Start');
  jest.setSystemTime(Date.now() + 28000);
  await press('Stop');

  await press('Increase dose');

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18,1');
});

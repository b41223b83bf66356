import { fireEvent, screen } from '@testing-library/react-native';

import { createMockHaptics } from '../../../../test/createMockHaptics';
import { advanceTime, press, renderApp, setAppState } from '../../../../test/renderApp';
import { failWrites, readStoredData } from '../../../../test/storage';
import { createDrillSamples } from '../../../../dev/samples/drills';

const PATH = '/tools/steaming';

function renderTrainer(options) {
  return renderApp({ path: PATH, billing: 'monthly', ...options });
}

/** `delaysMs` maps each button's name to the time to wait before pressing it. */
async function pressMarks(delaysMs) {
  await press('Start');
  for (const [buttonName, delayMs] of Object.entries(delaysMs)) {
    await advanceTime(delayMs);
    await press(buttonName);
  }
}

const STEAM_ON_DELAYS_MS = { Purge: 4000, 'Steam on': 3000 };

// Stretches a latte 1.5 s too long and stops at 65 °C.
const LATE_RUN_DELAYS_MS = {
  ...STEAM_ON_DELAYS_MS,
  'Start rolling': 6500,
  'Steam off': 17500,
  'Wipe and purge': 1000,
};

test('locks the trainer after the grace period', async () => {
  await renderTrainer({ billing: 'expired' });

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('shows the score, the late marks and one thing to work on', async () => {
  await renderTrainer();

  await pressMarks(LATE_RUN_DELAYS_MS);

  expect(screen.getByText('68')).toBeOnTheScreen();
  expect(screen.getByText('1.5 s late')).toBeOnTheScreen();
  expect(screen.getByText('5.0 °C late')).toBeOnTheScreen();
  expect(screen.getByText(/Shut the steam off at 60 °C/)).toBeOnTheScreen();
});

test('saves the score on a retry after a failed write', async () => {
  await renderTrainer();
  const restoreWrites = failWrites('drillResult');
  await pressMarks(LATE_RUN_DELAYS_MS);
  restoreWrites();

  await press('Save score');

  expect(await readStoredData('drillResult')).toMatchObject([{ tool: 'steam', score: 68 }]);
});

test('shows the temperature as the milk heats', async () => {
  await renderTrainer();
  await pressMarks(STEAM_ON_DELAYS_MS);

  await advanceTime(4000);

  expect(screen.getByText('15 °C')).toBeOnTheScreen();
});

test('shows only how the jug feels in By feel mode', async () => {
  await renderTrainer();
  await press('By feel', 'radio');

  await pressMarks(STEAM_ON_DELAYS_MS);

  expect(screen.queryByText(/°C/)).toBeNull();
});

test('plays two light pulses a second while stretching', async () => {
  const { haptics } = await renderTrainer({ services: { haptics: createMockHaptics() } });
  await pressMarks(STEAM_ON_DELAYS_MS);
  haptics.playImpact.mockClear();

  await advanceTime(2000);

  expect(haptics.playImpact.mock.calls.flat()).toEqual(['light', 'light', 'light', 'light']);
});

test('records one mark for a long press', async () => {
  await renderTrainer();
  await press('Start');
  await advanceTime(4000);

  fireEvent(screen.getByRole('button', { name: 'Purge' }), 'pressIn');
  await advanceTime(600);
  await press('Steam on');

  expect(screen.getByText('Purge · On time')).toBeOnTheScreen();
});

test('discards a run that goes to the background', async () => {
  await renderTrainer();
  await pressMarks(STEAM_ON_DELAYS_MS);

  await setAppState('background');
  await advanceTime(60000);
  await setAppState('active');

  expect(screen.getByText("Milk doesn't wait")).toBeOnTheScreen();
  expect(await readStoredData('drillResult')).toBeUndefined();
});

test('remembers the drink after a restart', async () => {
  await renderTrainer();
  await press('Cappuccino', 'radio');

  await renderTrainer();

  expect(screen.getByRole('radio', { name: 'Cappuccino' })).toBeChecked();
});

test('reopens a recent score', async () => {
  await renderTrainer({ data: createDrillSamples(Date.now()) });

  await press(/Cappuccino · Guided/);

  expect(screen.getByText(/Finished at 62.8 °C/)).toBeOnTheScreen();
});

test('deletes a score from the history', async () => {
  await renderTrainer({ data: createDrillSamples(Date.now()) });
  await press('All scores');

  await press('Delete Cappuccino · Guided');
  await press('Delete');

  expect(await readStoredData('drillResult')).not.toContainEqual(
    expect.objectContaining({ id: 'sample-steam-2' })
  );
});

import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  failWrites,
  press,
  readStoredData,
  renderApp,
  setAppState,
  settleApp,
  typeText,
} from '../../../test/renderApp';
import * as iconModule from '../../components/Icon';

const path = '/tools/timer';
const MINUTE_MS = 60000;

const getReadout = () => screen.getByRole('timer');

/** Moves the clock without running any tick, as a suspended or killed process experiences it. */
function moveClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function startBrew(method) {
  const services = {
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playNotification: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  };
  await renderApp({ path, services });
  await press(method, 'radio');
  await press('Start');
  return services;
}

async function stayInBackground(durationMs) {
  await setAppState('background');
  moveClock(durationMs);
  await setAppState('active');
}

async function pullShot(elapsedMs) {
  await startBrew('Espresso');
  moveClock(elapsedMs);
  await press('Stop');
}

describe('timer', () => {
  test('counts the stage down and shows its target', async () => {
    await startBrew('V60');

    await advanceTime(3000);

    expect(getReadout()).toHaveTextContent('0:42');
    expect(screen.getByText('Pour to 60 g')).toBeOnTheScreen();
  });

  test('renders neither the header, the stages nor the controls on a tick', async () => {
    // Each of the three contains an Icon, and the readout contains none.
    const renderIcon = jest.spyOn(iconModule, 'Icon');
    await startBrew('V60');
    // The tab navigator renders once more, 32 ms after it mounts.
    await advanceTime(50);
    expect(renderIcon).toHaveBeenCalled();
    renderIcon.mockClear();

    await advanceTime(3000);

    expect(renderIcon).not.toHaveBeenCalled();
    renderIcon.mockRestore();
  });

  test('holds its time while paused', async () => {
    await startBrew('V60');
    await advanceTime(1000);

    await press('Pause');
    await advanceTime(MINUTE_MS);
    await press('Resume');

    expect(getReadout()).toHaveTextContent('0:44');
  });

  test('ticks off a skipped stage', async () => {
    await startBrew('V60');

    await press('Skip stage');

    expect(screen.getByLabelText('Bloom, 60 g, 0:45, done')).toBeOnTheScreen();
  });

  test('returns from the background at 1:50 to Stir and swirl with one cue', async () => {
    const { haptics } = await startBrew('V60');

    await stayInBackground(110000);

    expect(screen.getByLabelText('Stir and swirl, 0:15, current')).toBeOnTheScreen();
    expect(getReadout()).toHaveTextContent('0:10');
    expect(haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('keeps time through process death', async () => {
    await startBrew('V60');

    moveClock(110000);
    await renderApp({ path });

    expect(getReadout()).toHaveTextContent('0:10');
  });

  test('keeps its time when the clock is set back and the process then dies', async () => {
    await startBrew('V60');
    await advanceTime(2000);
    moveClock(-60 * MINUTE_MS);
    await advanceTime(100);

    moveClock(1000);
    await renderApp({ path });

    expect(getReadout()).toHaveTextContent('0:42');
  });

  test('is idle after a restart more than 30 minutes past its end', async () => {
    await startBrew('V60');

    moveClock(34 * MINUTE_MS);
    await renderApp({ path });

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test.each([
    ['pause', () => press('Pause')],
    ['reset', () => press('Reset')],
    ['finish', () => stayInBackground(210000)],
  ])('keeps the screen awake until %s', async (_, endRun) => {
    const { keepAwake } = await startBrew('V60');
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();

    await endRun();

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('keeps running, and says so, when it cannot be saved', async () => {
    const restoreWrites = failWrites('timerState');
    await startBrew('V60');

    await advanceTime(1000);
    restoreWrites();

    expect(getReadout()).toHaveTextContent('0:44');
    expect(screen.getByText(/We couldn't save this timer/)).toBeOnTheScreen();
  });
});

describe('running timer bar', () => {
  test('leads from another tab back to the timer', async () => {
    await startBrew('V60');
    await press('Go back');
    await press('Learn', 'tab');
    await advanceTime(2000);

    await press('Open brew timer');

    expect(getReadout()).toHaveTextContent('0:43');
  });

  test('signals the finish on another screen', async () => {
    const { haptics } = await startBrew('V60');
    await press('Go back');

    moveClock(210000);
    await advanceTime(100);

    expect(screen.getByText('V60 · Brew complete')).toBeOnTheScreen();
    expect(haptics.playNotification).toHaveBeenCalledTimes(1);
  });

  test('dismisses a finished brew', async () => {
    await startBrew('V60');
    await press('Go back');
    await stayInBackground(210000);

    await press('Dismiss timer');

    expect(screen.queryByRole('button', { name: 'Open brew timer' })).toBeNull();
  });
});

describe('shot log', () => {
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
    const saveButton = screen.getByRole('button', { name: 'Save shot' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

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

    await renderApp({ path });
    await press('Log this shot');

    expect(screen.getByText('27.0 s')).toBeOnTheScreen();
  });

  test('suggests one change and opens its lesson', async () => {
    await logShot(20000, 'Sour');
    expect(screen.getByText('Grind finer')).toBeOnTheScreen();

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
});

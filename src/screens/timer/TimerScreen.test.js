import { screen } from '@testing-library/react-native';

import { createMockHaptics } from '../../../test/createMockHaptics';
import { advanceTime, press, renderApp, setAppState, shiftClock } from '../../../test/renderApp';
import { failWrites } from '../../../test/storage';
import * as iconModule from '../../components/Icon';

const PATH = '/tools/timer';
const MINUTE_MS = 60000;

const getReadout = () => screen.getByRole('timer');

async function startBrew(method) {
  const services = {
    haptics: createMockHaptics(),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  };
  await renderApp({ path: PATH, services });
  await press(method, 'radio');
  await press('Start');
  return services;
}

async function shiftClockInBackground(durationMs) {
  await setAppState('background');
  shiftClock(durationMs);
  await setAppState('active');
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

    await shiftClockInBackground(110000);

    expect(screen.getByLabelText('Stir and swirl, 0:15, current')).toBeOnTheScreen();
    expect(getReadout()).toHaveTextContent('0:10');
    expect(haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('keeps time through process death', async () => {
    await startBrew('V60');

    shiftClock(110000);
    await renderApp({ path: PATH });

    expect(getReadout()).toHaveTextContent('0:10');
  });

  test('keeps its time when the clock is set back and the process then dies', async () => {
    await startBrew('V60');
    await advanceTime(2000);
    shiftClock(-60 * MINUTE_MS);
    await advanceTime(100);

    shiftClock(1000);
    await renderApp({ path: PATH });

    expect(getReadout()).toHaveTextContent('0:42');
  });

  test('is idle after a restart more than 30 minutes past its end', async () => {
    await startBrew('V60');

    shiftClock(34 * MINUTE_MS);
    await renderApp({ path: PATH });

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test.each([
    ['pause', () => press('Pause')],
    ['reset', () => press('Reset')],
    ['finish', () => shiftClockInBackground(210000)],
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

    shiftClock(210000);
    await advanceTime(100);

    expect(screen.getByText('V60 · Brew complete')).toBeOnTheScreen();
    expect(haptics.playNotification).toHaveBeenCalledTimes(1);
  });

  test('dismisses a finished brew', async () => {
    await startBrew('V60');
    await press('Go back');
    await shiftClockInBackground(210000);

    await press('Dismiss timer');

    expect(screen.queryByRole('button', { name: 'Open brew timer' })).toBeNull();
  });
});

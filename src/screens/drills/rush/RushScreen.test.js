import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, press, renderApp, setAppState } from '../../../../test/renderApp';
import { readStoredData } from '../../../../test/storage';

// Dealing has its own property tests. Fixed tickets let these tests name their cards.
jest.mock('../../../domain/rush/tickets', () => {
  const createTickets = () => [
    {
      number: 1,
      drinkId: 'espresso',
      arrivalMs: 0,
      stepIds: ['flush', 'shot', 'puck'],
      servedAtMs: null,
    },
    {
      number: 2,
      drinkId: 'longBlack',
      arrivalMs: 6000,
      stepIds: ['flush', 'puck', 'shot', 'water'],
      servedAtMs: null,
    },
  ];
  return {
    ...jest.requireActual('../../../domain/rush/tickets'),
    createTimedTickets: createTickets,
    createPracticeTickets: () => createTickets().slice(0, 1),
  };
});

async function startRound(buttonName = 'Start rush') {
  await renderApp({ path: '/tools/rush', billing: 'monthly' });
  await press(buttonName);
}

function getCardLabels() {
  return screen.getAllByRole('adjustable').map((card) => card.props['aria-label']);
}

function moveCardDown(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

async function advanceTimeInBackground(durationMs) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

test('shows Upgrade without a subscription', async () => {
  await renderApp({ path: '/tools/rush' });

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('reorders the cards after a drag', async () => {
  await startRound();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-flush'), [
      { state: State.BEGAN, absoluteY: 200 },
      { state: State.ACTIVE, absoluteY: 300 },
      { absoluteY: 330 },
      { state: State.END, absoluteY: 330 },
    ])
  );
  await advanceTime();

  expect(getCardLabels()).toEqual(['Start the shot', 'Grind, dose and tamp', 'Flush the group']);
});

test('serves a ticket that a screen reader action put in order', async () => {
  await startRound();

  moveCardDown('Start the shot');
  await press('Serve');

  expect(screen.getByText('Queue clear')).toBeOnTheScreen();
});

test('explains a violated rule', async () => {
  await startRound();

  await press('Serve');

  expect(screen.getByText(/Water needs a level, tamped bed/)).toBeOnTheScreen();
});

test('explains serving ahead of an older ticket', async () => {
  await startRound();
  await advanceTime(6000);

  await press('Ticket 2, Long black', 'radio');
  await press('Serve');

  expect(screen.getByText('Serve the oldest ticket first')).toBeOnTheScreen();
});

test('hides the cards while paused', async () => {
  await startRound();

  await press('Pause');

  expect(screen.queryByLabelText('Start the shot')).toBeNull();
});

test('resumes with the same time left after 30,000 ms away', async () => {
  await startRound();
  await advanceTime(5000);
  await advanceTimeInBackground(30000);

  await press('Resume');

  expect(screen.getByText('1:25')).toBeOnTheScreen();
});

test('abandons the round and saves nothing after 30,001 ms away', async () => {
  await startRound();

  await advanceTimeInBackground(30001);

  expect(screen.getByText('The queue went home')).toBeOnTheScreen();
  expect(await readStoredData('drillResult')).toBeUndefined();
});

test('saves one result when 90 seconds have passed', async () => {
  await startRound();
  await press('Serve');

  await advanceTime(90000);
  await advanceTime();

  expect(await readStoredData('drillResult')).toMatchObject([{ tool: 'rush', score: 45 }]);
});

test('links the debrief to the sequencing lesson', async () => {
  await startRound();
  await advanceTime(90000);

  await press(/Read the lesson/);

  expect(screen.getByRole('heading', { name: 'Order sequencing' })).toBeOnTheScreen();
});

test('ignores a tap that lands just after the round ends', async () => {
  await startRound();

  await advanceTime(90000);

  expect(screen.getByRole('button', { name: 'Go again' })).toBeDisabled();
});

test('lets a practice ticket be fixed, and saves no score', async () => {
  await startRound('Practice');
  await press('Serve');
  await advanceTime(1000);

  await press('Fix it');
  moveCardDown('Start the shot');
  await advanceTime(1000);
  await press('Serve');

  expect(screen.getByText('Warmed up')).toBeOnTheScreen();
  expect(await readStoredData('drillResult')).toBeUndefined();
});

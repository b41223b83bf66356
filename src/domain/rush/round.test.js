import fc from 'fast-check';

import { createSeededRandom } from '../random/seededRandom';
import { STEPS } from './menu';
import { getActiveTicket, getQueuedTickets, getServedTickets } from './queue';
import { createRound, reduceRound } from './round';
import { getErrors, scoreRound, summarizeRound } from './score';

const VALID_ESPRESSO = { drinkId: 'espresso', stepIds: ['flush', 'puck', 'shot'] };
const INVALID_ESPRESSO = { drinkId: 'espresso', stepIds: ['shot', 'flush', 'puck'] };
const VALID_BATCH_FILTER = { drinkId: 'batchFilter', stepIds: ['freshness', 'dispense'] };

function createSeededRound(seed, isPractice = false) {
  return createRound({ isPractice, nowMs: 0, getRandomNumber: createSeededRandom(seed) });
}

/** Applies `events`, each `[type, nowMs, payload]`, to a round that holds `orders`. */
function playRound({ orders = [VALID_ESPRESSO], isPractice, events }) {
  const tickets = orders.map((order, index) => ({
    number: index + 1,
    arrivalMs: 0,
    servedAtMs: null,
    ...order,
  }));
  return events
    .map(([type, nowMs, payload]) => ({ type, nowMs, ...payload }))
    .reduce(reduceRound, { ...createSeededRound(1, isPractice), tickets });
}

describe('the clock', () => {
  test.each([
    [89999, 'running'],
    [90000, 'finished'],
  ])('at %i ms the round is %s', (nowMs, expectedStatus) => {
    expect(playRound({ events: [['tick', nowMs]] }).status).toBe(expectedStatus);
  });

  test('ignores Serve at 90 s', () => {
    expect(getServedTickets(playRound({ events: [['serve', 90000]] }))).toEqual([]);
  });

  test('does not queue a ticket before it arrives', () => {
    const orders = [{ ...VALID_ESPRESSO, arrivalMs: 7000 }];

    expect(getQueuedTickets(playRound({ orders, events: [['tick', 6999]] }))).toEqual([]);
  });

  test('excludes paused time', () => {
    const events = [
      ['pause', 5000],
      ['resume', 60000],
      ['tick', 61000],
    ];

    expect(playRound({ events }).elapsedMs).toBe(6000);
  });

  test('stays paused after 30,000 ms in the background', () => {
    const events = [
      ['background', 5000],
      ['foreground', 35000],
    ];

    expect(playRound({ events })).toMatchObject({ status: 'paused', elapsedMs: 5000 });
  });

  test('is abandoned after 30,001 ms in the background', () => {
    const events = [
      ['background', 5000],
      ['foreground', 35001],
    ];

    expect(playRound({ events }).status).toBe('abandoned');
  });

  test('measures the absence from the first of two background events', () => {
    const events = [
      ['background', 5000],
      ['background', 20000],
      ['foreground', 35001],
    ];

    expect(playRound({ events }).status).toBe('abandoned');
  });
});

describe('serving', () => {
  test('records one error for each violated rule', () => {
    const round = playRound({ orders: [INVALID_ESPRESSO], events: [['serve', 1000]] });

    expect(getErrors(round.attempts).map((error) => error.ruleId)).toEqual([
      'flushBeforeShot',
      'puckBeforeShot',
    ]);
  });

  test('records no error after the cards are moved into a valid order', () => {
    const events = [
      ['move', 500, { ticketNumber: 1, stepId: 'shot', toIndex: 2 }],
      ['serve', 1000],
    ];

    expect(playRound({ orders: [INVALID_ESPRESSO], events }).attempts[0].ruleIds).toEqual([]);
  });

  test.each([
    ['an espresso', VALID_ESPRESSO, ['oldestTicketFirst']],
    ['batch filter', VALID_BATCH_FILTER, []],
  ])(
    'applies the queue rule to %s served ahead of two older tickets',
    (_, order, expectedRuleIds) => {
      const orders = [VALID_ESPRESSO, VALID_ESPRESSO, order];
      const events = [
        ['select', 500, { ticketNumber: 3 }],
        ['serve', 1000],
      ];

      expect(playRound({ orders, events }).attempts[0].ruleIds).toEqual(expectedRuleIds);
    }
  );

  test('serves one ticket on a double tap', () => {
    const orders = [VALID_ESPRESSO, VALID_ESPRESSO];
    const events = [
      ['serve', 1000],
      ['serve', 1150],
    ];

    expect(getActiveTicket(playRound({ orders, events })).number).toBe(2);
  });

  test('keeps the errors visible on a double tap', () => {
    const events = [
      ['serve', 1000],
      ['dismiss', 1150],
    ];

    expect(playRound({ orders: [INVALID_ESPRESSO], events }).isReviewingErrors).toBe(true);
  });
});

describe('practice', () => {
  test('has no time limit', () => {
    expect(playRound({ isPractice: true, events: [['tick', 600000]] }).status).toBe('running');
  });

  test('keeps a ticket that is served with errors', () => {
    const orders = [INVALID_ESPRESSO];
    const round = playRound({ isPractice: true, orders, events: [['serve', 1000]] });

    expect(getActiveTicket(round).number).toBe(1);
  });

  test('finishes when the queue is empty', () => {
    expect(playRound({ isPractice: true, events: [['serve', 1000]] }).status).toBe('finished');
  });
});

describe('for any sequence of events', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(
      ...[
        'tick',
        'select',
        'move',
        'serve',
        'dismiss',
        'pause',
        'resume',
        'background',
        'foreground',
      ]
    ),
    delayMs: fc.integer({ min: -2000, max: 12000 }),
    ticketNumber: fc.integer({ min: 1, max: 6 }),
    stepId: fc.constantFrom(...Object.keys(STEPS)),
    toIndex: fc.integer({ min: 0, max: 6 }),
  });
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 80, size: 'max' });

  function assertForEachTransition(predicate) {
    fc.assert(
      fc.property(fc.nat(), eventsArbitrary, (seed, events) => {
        let round = createSeededRound(seed);
        let nowMs = 0;
        return events.every((event) => {
          const previousRound = round;
          nowMs += event.delayMs;
          round = reduceRound(round, { ...event, nowMs });
          return predicate(previousRound, round);
        });
      })
    );
  }

  test('elapsed time never decreases', () => {
    assertForEachTransition((previous, next) => next.elapsedMs >= previous.elapsedMs);
  });

  test('a round is finished exactly when 90 s have elapsed', () => {
    assertForEachTransition(
      (_, next) => (next.status === 'finished') === (next.elapsedMs === 90000)
    );
  });

  test('a finished or abandoned round does not change', () => {
    assertForEachTransition(
      (previous, next) => ['running', 'paused'].includes(previous.status) || next === previous
    );
  });

  test('no ticket is served before it arrives', () => {
    assertForEachTransition((_, next) =>
      getServedTickets(next).every((ticket) => ticket.servedAtMs >= ticket.arrivalMs)
    );
  });

  test('no card is lost or duplicated', () => {
    const serializeCards = (round) =>
      round.tickets.map((ticket) => [...ticket.stepIds].sort()).join();

    assertForEachTransition((previous, next) => serializeCards(previous) === serializeCards(next));
  });

  test('the score is an integer from 0 to 100', () => {
    assertForEachTransition((_, next) => {
      const score = scoreRound(summarizeRound(next));
      return Number.isInteger(score) && score >= 0 && score <= 100;
    });
  });
});

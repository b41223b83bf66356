import fc from 'fast-check';

import { getAdvice } from './feedback';
import { getJugState } from './jugState';
import { STEAMING_DRINKS } from './marks';
import { getTemperatureBand } from './milk';
import { getPulses } from './pulses';
import { createRun, getPendingMarkId, reduceRun } from './run';
import { scoreRun } from './score';

function createMarkedRun(pressTimesMs, drinkId = 'latte') {
  return pressTimesMs
    .map((nowMs) => ({ type: 'mark', nowMs }))
    .reduce(reduceRun, createRun({ drinkId, mode: 'guided', nowMs: 0 }));
}

function advanceTo(run, nowMs) {
  return reduceRun(run, { type: 'tick', nowMs });
}

test('finishes after five presses, one for each mark', () => {
  expect(createMarkedRun([4000, 7000, 12000, 29000, 30000])).toMatchObject({
    status: 'finished',
    markTimesMs: { purge: 4000, steamOn: 7000, roll: 12000, steamOff: 29000, wipe: 30000 },
  });
});

test('records a double tap as one mark', () => {
  expect(createMarkedRun([4000, 4120]).markTimesMs).toEqual({ purge: 4000 });
});

test('applies a press after the purge deadline to steam on', () => {
  expect(createMarkedRun([7000]).markTimesMs).toEqual({ purge: null, steamOn: 7000 });
});

test('moves on to steam off when the milk reaches 40 °C without a roll', () => {
  const run = advanceTo(createMarkedRun([4000, 7000]), 21000);

  expect(getPendingMarkId(run.markTimesMs)).toBe('steamOff');
});

test('moves on to the wipe when the milk reaches 75 °C', () => {
  const run = advanceTo(createMarkedRun([4000, 7000, 12000]), 35000);

  expect(getPendingMarkId(run.markTimesMs)).toBe('wipe');
});

test('finishes 8 s after steam off without a wipe', () => {
  expect(advanceTo(createMarkedRun([4000, 7000, 12000, 29000]), 37000).status).toBe('finished');
});

test('scores 0 for a run without a press', () => {
  expect(scoreRun(advanceTo(createMarkedRun([]), 15000)).score).toBe(0);
});

test('discards a run when the app enters the background', () => {
  const run = reduceRun(createMarkedRun([4000]), { type: 'background', nowMs: 5000 });

  expect(run.status).toBe('discarded');
});

test.each([
  [54, 'warm'],
  [55, 'target'],
  [65, 'target'],
  [66, 'hot'],
  [70, 'scalded'],
])('puts %i °C in the %s band', (temperatureC, expectedBandId) => {
  expect(getTemperatureBand(temperatureC).id).toBe(expectedBandId);
});

describe('getJugState', () => {
  test.each([
    ['before the steam', [4000], 9000, { temperatureC: 5, stretchMs: 0 }],
    ['while stretching', [4000, 7000], 11000, { temperatureC: 15, stretchMs: 4000 }],
    ['while rolling', [4000, 7000, 12000], 29000, { temperatureC: 60, stretchMs: 5000 }],
    ['after the steam', [4000, 7000, 12000, 29000], 33000, { temperatureC: 60, stretchMs: 5000 }],
  ])('describes the milk %s', (_, pressTimesMs, nowMs, expectedState) => {
    expect(getJugState(advanceTo(createMarkedRun(pressTimesMs), nowMs))).toEqual(expectedState);
  });
});

describe('getPulses', () => {
  test('pulses lightly at 120 bpm while stretching', () => {
    expect(getPulses(createMarkedRun([4000, 7100])).slice(0, 2)).toEqual([
      { timeMs: 7600, strength: 'light' },
      { timeMs: 8100, strength: 'light' },
    ]);
  });

  test('pulses at medium strength and 60 bpm while rolling', () => {
    expect(getPulses(createMarkedRun([4000, 7100, 12300])).slice(0, 2)).toEqual([
      { timeMs: 13100, strength: 'medium' },
      { timeMs: 14100, strength: 'medium' },
    ]);
  });

  test('stops pulsing after steam off', () => {
    expect(getPulses(createMarkedRun([4000, 7000, 12000, 29000]))).toEqual([]);
  });
});

describe('properties', () => {
  const drinkIdArbitrary = fc.constantFrom(...Object.keys(STEAMING_DRINKS));
  const timesArbitrary = fc.array(fc.integer({ min: 0, max: 45000 }), { maxLength: 8 });
  const sortedTimesArbitrary = timesArbitrary.map((timesMs) =>
    timesMs.sort((first, second) => first - second)
  );
  const finishedRunArbitrary = fc
    .tuple(sortedTimesArbitrary, drinkIdArbitrary)
    .map(([timesMs, drinkId]) => advanceTo(createMarkedRun(timesMs, drinkId), 51000));

  test('every run finishes within 51 s', () => {
    fc.assert(fc.property(finishedRunArbitrary, (run) => run.status === 'finished'));
  });

  test('the score is an integer from 0 to 100', () => {
    fc.assert(
      fc.property(finishedRunArbitrary, (run) => {
        const { score } = scoreRun(run);
        return Number.isInteger(score) && score >= 0 && score <= 100;
      })
    );
  });

  test('every finished run has advice', () => {
    fc.assert(
      fc.property(finishedRunArbitrary, (run) => getAdvice(scoreRun(run), run.mode).text.length > 0)
    );
  });

  test('ticks between presses do not change the marks', () => {
    fc.assert(
      fc.property(sortedTimesArbitrary, timesArbitrary, (pressTimesMs, tickTimesMs) => {
        const tickedRun = [
          ...pressTimesMs.map((nowMs) => ({ type: 'mark', nowMs })),
          ...tickTimesMs.map((nowMs) => ({ type: 'tick', nowMs })),
        ]
          .sort((first, second) => first.nowMs - second.nowMs)
          .reduce(reduceRun, createMarkedRun([]));

        expect(advanceTo(tickedRun, 51000).markTimesMs).toEqual(
          advanceTo(createMarkedRun(pressTimesMs), 51000).markTimesMs
        );
      })
    );
  });

  test('elapsed time never decreases when the device clock changes', () => {
    fc.assert(
      fc.property(timesArbitrary, fc.integer(), (timesMs, nowMs) => {
        const run = createMarkedRun(timesMs);
        return advanceTo(run, nowMs).elapsedMs >= run.elapsedMs;
      })
    );
  });
});

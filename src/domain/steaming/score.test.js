import { formatGrade, getAdvice } from './feedback';
import { getFullCreditWindowsMs } from './marks';
import { gradeMark, scoreRun } from './score';

function createLatteRun(overrides) {
  const idealTimesMs = { purge: 4000, steamOn: 7000, roll: 12000, steamOff: 29000, wipe: 30000 };
  return { drinkId: 'latte', markTimesMs: { ...idealTimesMs, ...overrides } };
}

describe('scoreRun', () => {
  test('scores 100 when every mark is on target', () => {
    expect(scoreRun(createLatteRun()).score).toBe(100);
  });

  test('scores 68 for stretching 1.5 s too long and stopping at 65 °C', () => {
    const run = createLatteRun({ roll: 13500, steamOff: 31000, wipe: 32000 });

    expect(scoreRun(run)).toMatchObject({ score: 68, temperatureC: 65 });
  });

  test.each([
    [49.9, 24960, 40],
    [50, 25000, 65],
    [69.9, 32960, 65],
    [70, 33000, 40],
  ])('scores a finish at %d °C (%i ms) as %i', (temperatureC, steamOff, score) => {
    const run = createLatteRun({ steamOff, wipe: steamOff + 1000 });

    expect(scoreRun(run)).toMatchObject({ score, temperatureC });
  });

  test('stops the milk at 75 °C when steam off is missed', () => {
    expect(scoreRun(createLatteRun({ steamOff: null, wipe: 36000 })).temperatureC).toBe(75);
  });

  test('heats the milk from the steam-on mark, not from the cue', () => {
    expect(scoreRun(createLatteRun({ steamOn: 8000 })).temperatureC).toBe(57.5);
  });
});

describe('gradeMark', () => {
  test.each([
    ['purge', 3500, 10],
    ['purge', 4500, 10],
    ['purge', 4800, 8],
    ['purge', 2000, 0],
    ['steamOn', 7300, 10],
    ['steamOn', 6100, 5],
    ['steamOn', 8500, 0],
    ['roll', 12500, 30],
    ['roll', 10500, 15],
    ['roll', 14500, 0],
    ['roll', 18000, 0],
    ['steamOff', 28200, 35],
    ['steamOff', 29800, 35],
    ['steamOff', 27000, 17.5],
    ['steamOff', 32200, 0],
    ['wipe', 32000, 15],
    ['wipe', 34500, 7.5],
    ['wipe', 37000, 0],
    ['wipe', null, 0],
  ])('gives %s at %s ms %d points', (markId, timeMs, expectedPoints) => {
    expect(gradeMark(createLatteRun({ [markId]: timeMs }), markId).points).toBe(expectedPoints);
  });

  test.each([
    ['flatWhite', 10000],
    ['latte', 12000],
    ['cappuccino', 15000],
  ])('targets the roll of a %s at %i ms', (drinkId, roll) => {
    expect(gradeMark({ ...createLatteRun({ roll }), drinkId }, 'roll').offset).toBe(0);
  });

  test('gives full credit to an offset that is displayed as the tolerance', () => {
    expect(gradeMark(createLatteRun({ roll: 12540 }), 'roll').points).toBe(30);
  });
});

test('extends the full-credit window of steam off from 58 to 62 °C', () => {
  expect(getFullCreditWindowsMs(createLatteRun()).steamOff).toEqual({
    startMs: 28200,
    endMs: 29800,
  });
});

describe('formatGrade', () => {
  test.each([
    ['roll', 12100, 'On time'],
    ['roll', 11000, '1.0 s early'],
    ['steamOff', 31000, '5.0 °C late'],
    ['purge', null, 'Missed'],
  ])('formats %s at %s ms as "%s"', (markId, timeMs, expectedText) => {
    const grade = gradeMark(createLatteRun({ [markId]: timeMs }), markId);

    expect(formatGrade(grade)).toBe(expectedText);
  });
});

describe('getAdvice', () => {
  function getAdviceForRun(overrides) {
    return getAdvice(scoreRun(createLatteRun(overrides)), 'guided');
  }

  test('selects the mark that lost the most points', () => {
    expect(getAdviceForRun({ purge: null, roll: 13500 }).text).toMatch('Sink the tip sooner');
  });

  test('selects steam on when the steam never started', () => {
    const overrides = { steamOn: null, roll: null, steamOff: null, wipe: null };

    expect(getAdviceForRun(overrides).markId).toBe('steamOn');
  });

  test('suggests the harder mode after a perfect guided run', () => {
    expect(getAdviceForRun().text).toMatch('try it by feel');
  });
});

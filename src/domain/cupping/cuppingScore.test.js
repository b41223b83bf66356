import fc from 'fast-check';

import { calculateCuppingTotal, createScores, getCuppingGrade, snapScore } from './cuppingScore';

test.each([
  [6, 72],
  [7.25, 80.75],
  [8, 86],
  [10, 100],
])('totals seven scores of %p as %p', (score, expectedTotal) => {
  expect(calculateCuppingTotal(createScores(score))).toBe(expectedTotal);
});

test('starts every attribute at 7.5', () => {
  expect(Object.values(createScores())).toEqual([7.5, 7.5, 7.5, 7.5, 7.5, 7.5, 7.5]);
});

test.each([
  [79.75, 'Below specialty'],
  [80, 'Very good'],
  [84.75, 'Very good'],
  [85, 'Excellent'],
  [89.75, 'Excellent'],
  [90, 'Outstanding'],
])('grades a total of %p as %s', (total, expectedGrade) => {
  expect(getCuppingGrade(total)).toBe(expectedGrade);
});

test.each([
  [8.2499999, 8.25],
  [8.1, 8],
  [5.75, 6],
  [10.25, 10],
])('snaps %p to %p', (value, expectedScore) => {
  expect(snapScore(value)).toBe(expectedScore);
});

test('totals any snapped scores as a quarter point from 72 to 100', () => {
  const scoreArbitrary = fc.double({ min: -50, max: 50, noNaN: true }).map(snapScore);

  fc.assert(
    fc.property(fc.record(createScores(scoreArbitrary)), (scores) => {
      const total = calculateCuppingTotal(scores);

      expect(total).toBeGreaterThanOrEqual(72);
      expect(total).toBeLessThanOrEqual(100);
      expect(total % 0.25).toBe(0);
    })
  );
});

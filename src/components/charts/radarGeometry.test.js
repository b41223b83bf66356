import fc from 'fast-check';

import { getRadarPoint, getRadarScore } from './radarGeometry';

const LAYOUT = { centerX: 100, centerY: 80, radius: 50 };

test('puts the highest score of the first axis at the top of the chart', () => {
  expect(getRadarPoint(LAYOUT, 0, 10)).toEqual({ x: 100, y: 30 });
});

test('reads a point beyond the center as the lowest score', () => {
  expect(getRadarScore(LAYOUT, 0, { x: 100, y: 200 })).toBe(6);
});

test('reads any plotted score back from its point', () => {
  const scoreArbitrary = fc.integer({ min: 24, max: 40 }).map((quarters) => quarters / 4);

  fc.assert(
    fc.property(fc.nat(6), scoreArbitrary, (axisIndex, score) => {
      expect(getRadarScore(LAYOUT, axisIndex, getRadarPoint(LAYOUT, axisIndex, score))).toBe(score);
    })
  );
});

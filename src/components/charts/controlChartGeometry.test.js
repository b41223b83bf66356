import fc from 'fast-check';

import {
  getControlChartBrew,
  getControlChartPoint,
  getOffChartAngle,
  getRatioLine,
} from './controlChartGeometry';

const LAYOUT = { x: 0, y: 0, width: 120, height: 120, brewStyle: 'espresso' };

test('puts the middle of the ideal zone at the center of the plot', () => {
  expect(getControlChartPoint(LAYOUT, { eyPct: 20, tdsPct: 10 })).toEqual({ x: 60, y: 60 });
});

test('clamps an off-chart brew to the edge', () => {
  expect(getControlChartPoint(LAYOUT, { eyPct: 40, tdsPct: 10 })).toEqual({ x: 120, y: 60 });
});

test.each([
  [26, 16, null],
  [20, 17, 0],
  [27, 10, 90],
  [13, 3, -135],
])('gives EY %p and TDS %p the off-chart angle %p', (eyPct, tdsPct, expectedAngle) => {
  expect(getOffChartAngle('espresso', { eyPct, tdsPct })).toBe(expectedAngle);
});

test('clips the ratio line to the plot', () => {
  expect(getRatioLine(LAYOUT, 2)).toEqual({ start: { x: 0, y: 90 }, end: { x: 120, y: 30 } });
});

test('returns no ratio line for a ratio that misses the plot', () => {
  expect(getRatioLine(LAYOUT, 15)).toBeNull();
});

test('plots the brew at any point back onto that point', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.nat(120), (x, y) => {
      const point = getControlChartPoint(LAYOUT, getControlChartBrew(LAYOUT, { x, y }));

      expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    })
  );
});

import fc from 'fast-check';

import { dragPoint, pushPoint, spreadPoint, swirlPoint } from './surfaceFlow';

const CENTER = { x: 0, y: 0 };
const coordinate = fc.integer({ min: -70, max: 70 }).map((value) => value / 100);

test('spreads a point away from the new foam', () => {
  const point = spreadPoint({ x: 0.6, y: 0 }, { origin: CENTER, radius: 0.5625 });

  expect(point.x).toBeCloseTo(0.75);
});

test('pushes the foam under the stream forward', () => {
  const point = pushPoint(CENTER, { origin: CENTER, distance: 0.01, reach: 0.3 });

  expect(point.y).toBeCloseTo(0.01, 4);
});

test('returns the foam near the wall toward the jug', () => {
  const point = pushPoint({ x: 0.8, y: 0 }, { origin: CENTER, distance: 0.1, reach: 0.3 });

  expect(point.y).toBeLessThan(0);
});

test('pushes mirrored points symmetrically when the stream is on the center line', () => {
  const jet = { origin: { x: 0, y: -0.2 }, distance: 0.1, reach: 0.3 };

  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const point = pushPoint({ x, y }, jet);
      const mirroredPoint = pushPoint({ x: -x, y }, jet);

      expect(mirroredPoint.x).toBeCloseTo(-point.x);
      expect(mirroredPoint.y).toBeCloseTo(point.y);
    })
  );
});

test('drags foam at a distance of reach a quarter as far as foam on the cut', () => {
  const stream = { origin: CENTER, travel: { x: 0, y: 0.05 }, depth: 0.2, reach: 0.1 };

  expect(dragPoint({ x: 0.1, y: 0 }, stream).y / dragPoint(CENTER, stream).y).toBeCloseTo(0.25);
});

test('does not swirl a point on the wall', () => {
  expect(swirlPoint({ x: 1, y: 0 }, 2)).toEqual({ x: 1, y: 0 });
});

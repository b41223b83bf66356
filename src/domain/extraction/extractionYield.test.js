import fc from 'fast-check';

import { calculateExtractionYield } from './extractionYield';

const brewArbitrary = fc.record({
  tdsPct: fc.integer({ min: 1, max: 2500 }).map((hundredths) => hundredths / 100),
  beverageG: fc.integer({ min: 1, max: 2000 }),
  doseG: fc.integer({ min: 1, max: 100 }),
});

test.each([
  [1.35, 300, 20, 20.25],
  [1.15, 360, 23, 18],
  [10, 36, 18, 20],
])('calculates TDS %p, beverage %p g and dose %p g as %p', (tdsPct, beverageG, doseG, expected) => {
  expect(calculateExtractionYield({ tdsPct, beverageG, doseG })).toBe(expected);
});

test('rounds an exact half up, where binary arithmetic gives 17.99', () => {
  expect(calculateExtractionYield({ tdsPct: 1.18, beverageG: 305, doseG: 20 })).toBe(18);
});

test('returns the same yield when beverage and dose scale together', () => {
  fc.assert(
    fc.property(brewArbitrary, fc.integer({ min: 2, max: 10 }), (brew, factor) => {
      const scaledBrew = {
        ...brew,
        beverageG: brew.beverageG * factor,
        doseG: brew.doseG * factor,
      };

      expect(calculateExtractionYield(scaledBrew)).toBe(calculateExtractionYield(brew));
    })
  );
});

test('never returns a higher yield for a larger dose', () => {
  fc.assert(
    fc.property(brewArbitrary, (brew) => {
      expect(calculateExtractionYield({ ...brew, doseG: brew.doseG + 1 })).toBeLessThanOrEqual(
        calculateExtractionYield(brew)
      );
    })
  );
});

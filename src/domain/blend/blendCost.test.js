import fc from 'fast-check';

import {
  calculateBlendCosting,
  calculateShareRemainder,
  isShareRemainderAllowed,
} from './blendCost';

function createBlend({ costsMinor = [2000, 3000], firstSharePct = 60, ...overrides } = {}) {
  const components = [
    { costPerKgMinor: costsMinor[0], sharePct: firstSharePct },
    { costPerKgMinor: costsMinor[1], sharePct: 100 - firstSharePct },
  ];
  return { components, doseG: 18, marginPct: 70, extrasMinor: 0, ...overrides };
}

const blendArbitrary = fc
  .record({
    costsMinor: fc.tuple(fc.nat(1000000), fc.nat(1000000)),
    firstSharePct: fc.integer({ min: 1, max: 99 }),
    doseG: fc.integer({ min: 1, max: 100 }),
    marginPct: fc.integer({ min: 0, max: 90 }),
    extrasMinor: fc.nat(1000),
  })
  .map(createBlend);

test('costs 60% at 20.00 and 40% at 30.00 as 24.00 a kilo and 0.43 a shot', () => {
  expect(calculateBlendCosting(createBlend())).toMatchObject({
    costPerKgMinor: 2400,
    costPerShotMinor: 43,
  });
});

test('prices from the unrounded cost per shot: 1.44, not 1.43', () => {
  expect(calculateBlendCosting(createBlend()).sellPriceMinor).toBe(144);
});

test('prices a kilo at the same margin', () => {
  expect(calculateBlendCosting(createBlend()).pricePerKgMinor).toBe(8000);
});

test('adds extras before the margin', () => {
  expect(calculateBlendCosting(createBlend({ extrasMinor: 45 })).sellPriceMinor).toBe(294);
});

test('costs a yen blend in whole yen', () => {
  expect(calculateBlendCosting(createBlend({ costsMinor: [3000, 4500] }))).toMatchObject({
    costPerKgMinor: 3600,
    costPerShotMinor: 65,
    sellPriceMinor: 216,
  });
});

test.each([
  [[60, 40], true],
  [[33.33, 33.33, 33.33], true],
  [[60, 40.01], true],
  [[60, 39.98], false],
  [[60, 40.02], false],
])('evaluates shares %j as allowed: %p', (sharePcts, expectedIsAllowed) => {
  expect(isShareRemainderAllowed(calculateShareRemainder(sharePcts))).toBe(expectedIsAllowed);
});

test('calculates the remainder in decimal', () => {
  expect(calculateShareRemainder([60, 39.98])).toBe(0.02);
});

test('keeps the cost per kilo between the lowest and highest component cost', () => {
  fc.assert(
    fc.property(blendArbitrary, (blend) => {
      const costsMinor = blend.components.map(({ costPerKgMinor }) => costPerKgMinor);

      const { costPerKgMinor } = calculateBlendCosting(blend);

      expect(costPerKgMinor).toBeGreaterThanOrEqual(Math.min(...costsMinor));
      expect(costPerKgMinor).toBeLessThanOrEqual(Math.max(...costsMinor));
    })
  );
});

test('returns only non-negative integer amounts', () => {
  fc.assert(
    fc.property(blendArbitrary, (blend) =>
      Object.values(calculateBlendCosting(blend)).every(
        (amountMinor) => Number.isInteger(amountMinor) && amountMinor >= 0
      )
    )
  );
});

test('leaves the margin as profit, within rounding', () => {
  fc.assert(
    fc.property(blendArbitrary, (blend) => {
      const { sellPriceMinor, profitMinor } = calculateBlendCosting(blend);

      const expectedProfitMinor = (sellPriceMinor * blend.marginPct) / 100;
      expect(Math.abs(profitMinor - expectedProfitMinor)).toBeLessThanOrEqual(1);
    })
  );
});

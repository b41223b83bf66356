import { getExtractionZone } from './extractionZone';

const FILTER_ZONE_CASES = [
  [1.46, 17.99, 'Strong, under-extracted'],
  [1.46, 20, 'Strong'],
  [1.46, 22.01, 'Strong, over-extracted'],
  [1.3, 17.99, 'Under-extracted'],
  [1.35, 20.25, 'Ideal'],
  [1.3, 22.01, 'Over-extracted'],
  [1.14, 17.99, 'Weak, under-extracted'],
  [1.14, 20, 'Weak'],
  [1.14, 22.01, 'Weak, over-extracted'],
];

test.each(FILTER_ZONE_CASES)('labels filter TDS %p and EY %p as %s', (tdsPct, eyPct, expected) => {
  expect(getExtractionZone({ brewStyle: 'filter', tdsPct, eyPct }).label).toBe(expected);
});

test('gives each of the nine zones its own advice', () => {
  const adviceLines = FILTER_ZONE_CASES.map(
    ([tdsPct, eyPct]) => getExtractionZone({ brewStyle: 'filter', tdsPct, eyPct }).advice
  );

  expect(new Set(adviceLines).size).toBe(9);
});

test.each([
  ['filter', 1.15, 18],
  ['filter', 1.45, 22],
  ['espresso', 8, 18],
  ['espresso', 12, 22],
])('includes the %s corner at TDS %p and EY %p in the ideal zone', (brewStyle, tdsPct, eyPct) => {
  expect(getExtractionZone({ brewStyle, tdsPct, eyPct }).isIdeal).toBe(true);
});

test('excludes an ideal yield at filter strength from the espresso ideal zone', () => {
  const zone = getExtractionZone({ brewStyle: 'espresso', tdsPct: 1.35, eyPct: 20 });

  expect(zone.isIdeal).toBe(false);
});

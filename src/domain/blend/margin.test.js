import { calculateMarginPct, calculateMarkupPct } from './margin';

test('divides profit by the price for the margin', () => {
  expect(calculateMarginPct({ priceMinor: 300, costMinor: 90 })).toBe(70);
});

test('divides profit by the cost for the markup', () => {
  expect(calculateMarkupPct({ priceMinor: 300, costMinor: 90 })).toBe(233);
});

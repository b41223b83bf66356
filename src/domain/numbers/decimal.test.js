import Big from 'big.js';

import { formatDecimal, formatFixed, roundDecimal } from './decimal';

test('rounds 16.5 × 2.3 up to 38, where binary arithmetic gives 37.9', () => {
  expect(formatDecimal(Big(16.5).times(2.3), 1)).toBe('38');
});

test('rounds a negative half away from zero', () => {
  expect(roundDecimal(-0.25, 1)).toBe(-0.3);
});

test('rounds a small negative value to positive zero', () => {
  expect(roundDecimal(-0.01, 1)).toBe(0);
});

test('pads a fixed format with zeros', () => {
  expect(formatFixed(24, 2)).toBe('24.00');
});

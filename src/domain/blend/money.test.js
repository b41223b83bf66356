import fc from 'fast-check';

import { convertToMajorUnits, convertToMinorUnits, CURRENCIES, formatMoney } from './money';

test.each([
  [19.99, 'USD', 1999],
  [3000, 'JPY', 3000],
  [1.005, 'KWD', 1005],
])('converts %p %s to %p minor units', (amount, currency, expectedMinor) => {
  expect(convertToMinorUnits(amount, currency)).toBe(expectedMinor);
});

test.each([
  [43, 'USD', '$0.43'],
  [2400, 'EUR', '€24.00'],
  [3600, 'JPY', '¥3,600'],
  [1234567, 'KWD', 'KD1,234.567'],
  [125000000, 'IDR', 'Rp1,250,000.00'],
])('formats %p minor units of %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

test('preserves any amount through major units', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...Object.keys(CURRENCIES)), (amountMinor, currency) => {
      const amount = convertToMajorUnits(amountMinor, currency);

      expect(convertToMinorUnits(amount, currency)).toBe(amountMinor);
    })
  );
});

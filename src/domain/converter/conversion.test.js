import fc from 'fast-check';

import { convertValue, formatConversion, getValueRule } from './conversion';
import { CATEGORIES } from './units';

const conversionArbitrary = fc.constantFrom(...Object.values(CATEGORIES)).chain(({ unitIds }) =>
  fc.record({
    value: fc.integer({ min: 0, max: 10000000 }).map((hundredths) => hundredths / 100),
    fromUnitId: fc.constantFrom(...unitIds),
    toUnitId: fc.constantFrom(...unitIds),
  })
);

test.each([
  ['oz', 'g', '28.349523125'],
  ['lb', 'g', '453.59237'],
  ['lb', 'oz', '16'],
  ['usFlOz', 'ml', '29.5735295625'],
  ['usCup', 'ml', '236.5882365'],
  ['usCup', 'usFlOz', '8'],
  ['metricCup', 'ml', '250'],
])('converts 1 %s to %s as exactly %s', (fromUnitId, toUnitId, expectedResult) => {
  expect(convertValue({ value: 1, fromUnitId, toUnitId }).toFixed()).toBe(expectedResult);
});

test.each([
  [93, 'celsius', 'fahrenheit', '199.4'],
  [200, 'fahrenheit', 'celsius', '93.3'],
  [-40, 'celsius', 'fahrenheit', '-40.0'],
  [-273.15, 'celsius', 'fahrenheit', '-459.7'],
  [31.95, 'fahrenheit', 'celsius', '0.0'],
  [33, 'fahrenheit', 'celsius', '0.6'],
  [12, 'oz', 'g', '340.2'],
  [1.005, 'metricCup', 'ml', '251.3'],
  [28, 'g', 'oz', '1.0'],
  [0, 'g', 'lb', '0.0'],
])('formats %p %s in %s as %s alone', (value, fromUnitId, toUnitId, expectedText) => {
  expect(formatConversion({ value, fromUnitId, toUnitId })).toEqual({
    text: expectedText,
    preciseText: null,
  });
});

test('adds 3 significant digits to 18 g in pounds', () => {
  expect(formatConversion({ value: 18, fromUnitId: 'g', toUnitId: 'lb' })).toEqual({
    text: '0.0',
    preciseText: '0.0397',
  });
});

test('formats a very small result without an exponent', () => {
  const { preciseText } = formatConversion({ value: 0.00001, fromUnitId: 'g', toUnitId: 'lb' });

  expect(preciseText).toBe('0.0000000220');
});

test.each([
  ['g', 0],
  ['usCup', 0],
  ['celsius', -273.15],
  ['fahrenheit', -459.67],
])('limits %s to a minimum of %p', (unitId, expectedMin) => {
  expect(getValueRule(unitId).min).toBe(expectedMin);
});

test('returns the original value after a round trip', () => {
  fc.assert(
    fc.property(conversionArbitrary, ({ value, fromUnitId, toUnitId }) => {
      const result = convertValue({ value, fromUnitId, toUnitId });

      const roundTrip = convertValue({ value: result, fromUnitId: toUnitId, toUnitId: fromUnitId });

      expect(roundTrip.toNumber()).toBeCloseTo(value, 10);
    })
  );
});

test('formats every result with 1 decimal and no negative zero', () => {
  fc.assert(
    fc.property(conversionArbitrary, (conversion) => {
      expect(formatConversion(conversion).text).toMatch(/^(?!-0\.0$)-?\d+\.\d$/);
    })
  );
});

import { formatTemperature } from './formatTemperature';

test('adds the Fahrenheit value, rounded to a whole degree', () => {
  expect(formatTemperature(31)).toBe('31 °C (88 °F)');
});

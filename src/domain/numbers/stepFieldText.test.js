import { stepFieldText } from './stepFieldText';

const RULE = { min: 0, max: 14, step: 0.1 };

test.each([
  ['7.2', 1, '7.3'],
  ['0', -1, '0'],
  ['95', -1, '14'],
  ['abc', 1, '0.1'],
])('steps %p in direction %p to %p', (text, direction, expectedText) => {
  expect(stepFieldText(text, direction, RULE, '.')).toBe(expectedText);
});

test('fills an empty field with the start value', () => {
  expect(stepFieldText('', 1, { ...RULE, startValue: 7 }, '.')).toBe('7');
});

test('writes the decimal separator of the device', () => {
  expect(stepFieldText('7,125', 1, RULE, ',')).toBe('7,225');
});

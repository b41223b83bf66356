import fc from 'fast-check';

import { parseNumber } from './parseNumber';

test.each([
  ['18,5', 18.5],
  ['18.5', 18.5],
  [' 18.5 ', 18.5],
  [',5', 0.5],
  ['18.', 18],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234,5', 1234.5],
  ['1\u202f000', 1000],
  ['1,000,000', 1000000],
  ['0,125', 0.125],
  ['1.000', 1],
  ['−4', -4],
  ['-0', 0],
  ['１８．５', 18.5],
  ['١٨٫٥', 18.5],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toEqual({ value: expected, error: null });
});

test.each([
  '1e3',
  'abc',
  '.',
  '-',
  '1..2',
  '1,23,4',
  '1.234.5',
  '1 8',
  '0x10',
  'Infinity',
  '1:2',
  '9'.repeat(400),
])('rejects %j', (text) => {
  expect(parseNumber(text).error).toBe('invalid');
});

test('distinguishes empty text from 0', () => {
  expect(parseNumber('  ')).toEqual({ value: null, error: 'empty' });
});

test('reports 1,000 as ambiguous where the decimal separator is a point', () => {
  expect(parseNumber('1,000').error).toBe('ambiguous');
});

test('reports 1.000 as ambiguous where the decimal separator is a comma', () => {
  expect(parseNumber('1.000', { decimalSeparator: ',' }).error).toBe('ambiguous');
});

test("accepts the field's unit after the number", () => {
  expect(parseNumber('18 G', { unit: 'g' }).value).toBe(18);
});

test('rejects another unit after the number', () => {
  expect(parseNumber('18 kg', { unit: 'g' }).error).toBe('invalid');
});

test.each([
  ['1:2', 2],
  ['1 : 16,5', 16.5],
  ['18:36', 2],
])('parses the ratio %j as %d', (text, expected) => {
  expect(parseNumber(text, { isRatio: true }).value).toBe(expected);
});

test.each(['0:2', '1:2:3', '1:'])('rejects the ratio %j', (text) => {
  expect(parseNumber(text, { isRatio: true }).error).toBe('invalid');
});

test('parses any two-decimal number the same with either separator', () => {
  fc.assert(
    fc.property(
      fc.nat(99999999),
      fc.constantFrom('.', ','),
      fc.constantFrom('.', ','),
      (hundredths, typed, decimalSeparator) => {
        const text = (hundredths / 100).toFixed(2).replace('.', typed);
        expect(parseNumber(text, { decimalSeparator }).value).toBe(hundredths / 100);
      }
    )
  );
});

test('returns a finite number or an error for any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'0019.,:- ') })
  );
  fc.assert(
    fc.property(textArbitrary, fc.boolean(), (text, isRatio) => {
      const { value, error } = parseNumber(text, { isRatio });
      expect(Number.isFinite(value)).toBe(error === null);
    })
  );
});

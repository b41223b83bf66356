import { readNumber, stepNumber } from './readNumber';

const DOSE_RULE = { label: 'Dose', min: 1, max: 100, unit: 'g', step: 0.1 };

test.each(['1', '100'])('accepts the bound %s', (text) => {
  expect(readNumber(text, DOSE_RULE).errorMessage).toBeNull();
});

test('names the range for a value outside it', () => {
  expect(readNumber('0', DOSE_RULE).errorMessage).toBe('Dose must be between 1 and 100 g.');
});

test('offers both readings of an ambiguous number', () => {
  expect(readNumber('1,000', DOSE_RULE).errorMessage).toBe(
    '“1,000” is ambiguous. Type 1000 or 1.000.'
  );
});

test('steps without binary rounding error', () => {
  expect(stepNumber(1.1, 1, DOSE_RULE)).toBe(1.2);
});

test('stops stepping at a bound', () => {
  expect(stepNumber(1, -1, DOSE_RULE)).toBe(1);
});

import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { addDays, parseLocalDate, toLocalDate, toLocalTimestamp } from './localDate';

/** Evaluates `expression` in a new process, because Jest cannot change its own time zone. */
function evaluateInTimeZone(timeZone, expression) {
  const modulePath = JSON.stringify(require.resolve('./localDate'));
  const script = `const { parseLocalDate, toLocalDate } = require(${modulePath}); ${expression}`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return execFileSync(process.execPath, ['-r', 'esbuild-register', '-p', script], options).trim();
}

test('keeps the morning of 14 March in Auckland on 14 March', () => {
  const expression = "toLocalDate(Date.parse('2027-03-14T08:00:00+13:00'))";

  expect(evaluateInTimeZone('Pacific/Auckland', expression)).toBe('2027-03-14');
});

test('parses 14 March in Honolulu as 14 March', () => {
  const expression = "parseLocalDate('2027-03-14').toDateString()";

  expect(evaluateInTimeZone('Pacific/Honolulu', expression)).toBe('Sun Mar 14 2027');
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-27', 3)).toBe('2028-03-01');
});

test('formats a parsed date as the same date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 20000 }), (dayCount) => {
      const localDate = addDays('2027-01-01', dayCount);

      expect(toLocalDate(parseLocalDate(localDate))).toBe(localDate);
    })
  );
});

test('keeps the instant when adding the local offset', () => {
  expect(Date.parse(toLocalTimestamp('2027-03-01T20:00:00Z'))).toBe(
    Date.parse('2027-03-01T20:00:00Z')
  );
});

import { getShotSeconds } from './shotTime';

test('truncates a shot time to tenths of a second', () => {
  expect(getShotSeconds(24999)).toBe(24.9);
});

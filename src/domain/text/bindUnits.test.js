import { bindUnits } from './bindUnits';

test('puts a no-break space between each number and its unit', () => {
  expect(bindUnits('36 g in 28 seconds at 93 °C')).toBe(
    '36\u00a0g in 28\u00a0seconds at 93\u00a0°C'
  );
});

test('keeps the space before a word that only starts like a unit', () => {
  expect(bindUnits('2 groups and 3 shots')).toBe('2 groups and 3 shots');
});

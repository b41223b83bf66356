import fc from 'fast-check';

import { getFreshness } from './freshness';

test('holds all gas and aroma on the roast day', () => {
  expect(getFreshness(0)).toEqual({ gas: 1, aroma: 1 });
});

test('loses most gas but little aroma in two weeks', () => {
  expect(getFreshness(14)).toEqual({ gas: expect.closeTo(0.21), aroma: expect.closeTo(0.98) });
});

test.each(['gas', 'aroma'])('loses %s every day', (key) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 365 }), (ageDays) => {
      expect(getFreshness(ageDays + 1)[key]).toBeLessThan(getFreshness(ageDays)[key]);
    })
  );
});

import fc from 'fast-check';

import { suggestChange } from '../../../domain/shots/suggestChange';
import { getTaste, SECONDS_RANGE, YIELD_RANGE_G } from './tasteModel';

test.each([
  [24, 'sour'],
  [25, 'balanced'],
  [32, 'balanced'],
  [33, 'bitter'],
])('rates 36 g in %i s as %s', (seconds, expectedTaste) => {
  expect(getTaste({ seconds, yieldG: 36, isChanneling: false })).toBe(expectedTaste);
});

test('rates a channeling shot as sour and bitter inside the balanced band', () => {
  expect(getTaste({ seconds: 28, yieldG: 36, isChanneling: true })).toBe('sourAndBitter');
});

test('never produces a shot whose suggested change leads away from balance', () => {
  const expectedIdsByTaste = {
    sour: ['grindFiner', 'increaseYield'],
    balanced: ['saveRecipe'],
    bitter: ['grindCoarser', 'decreaseYield'],
  };
  const shotArbitrary = fc.record({
    seconds: fc.integer({ min: SECONDS_RANGE[0], max: SECONDS_RANGE[1] }),
    yieldG: fc.integer({ min: YIELD_RANGE_G[0], max: YIELD_RANGE_G[1] }),
  });

  fc.assert(
    fc.property(shotArbitrary, (shot) => {
      const taste = getTaste(shot);
      expect(expectedIdsByTaste[taste]).toContain(suggestChange({ ...shot, taste }).id);
    })
  );
});

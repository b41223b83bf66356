import { getNextRecipe, suggestChange } from './suggestChange';

test.each([
  ['balanced', 18, 'saveRecipe'],
  ['balanced', 40, 'saveRecipe'],
  ['sourAndBitter', 18, 'preparePuck'],
  ['sourAndBitter', 28, 'preparePuck'],
  ['sour', 24.9, 'grindFiner'],
  ['bitter', 24.9, 'grindFiner'],
  ['sour', 32.1, 'grindCoarser'],
  ['bitter', 32.1, 'grindCoarser'],
  ['sour', 25, 'increaseYield'],
  ['bitter', 32, 'decreaseYield'],
])('a %s shot of %d s suggests %s', (taste, seconds, expectedId) => {
  expect(suggestChange({ taste, seconds }).id).toBe(expectedId);
});

test.each([
  ['sour', 28, 38.1],
  ['bitter', 28, 34.1],
  ['sour', 20, 36.1],
])('a %s shot of %d s and 36.1 g is followed by %d g', (taste, seconds, expectedYieldG) => {
  expect(getNextRecipe({ taste, seconds, doseG: 18, yieldG: 36.1 }).yieldG).toBe(expectedYieldG);
});

test('keeps the next yield at 1 g or more', () => {
  expect(getNextRecipe({ taste: 'bitter', seconds: 28, doseG: 18, yieldG: 2 }).yieldG).toBe(1);
});

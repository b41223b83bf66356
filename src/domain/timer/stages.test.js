import fc from 'fast-check';

import { createRecipe } from '../recipe/solveRecipe';
import { createStages, getBrewError, getDurationMs } from './stages';

function listStages(method, doseG, yieldG) {
  return createStages({ method, doseG, yieldG }).map(({ label, seconds, targetG }) => [
    label,
    seconds,
    targetG,
  ]);
}

describe('createStages', () => {
  test('targets the yield of an espresso', () => {
    expect(listStages('espresso', 18, 36)).toEqual([
      ['Pre-infusion', 8, undefined],
      ['Extraction', 20, 36],
    ]);
  });

  test('builds the V60 stages for 30 : 500 g', () => {
    expect(listStages('v60', 30, 500)).toEqual([
      ['Bloom', 45, 60],
      ['First pour', 30, 300],
      ['Second pour', 30, 500],
      ['Stir and swirl', 15, undefined],
      ['Drawdown', 90, undefined],
    ]);
  });

  test('scales a V60 of 15 : 250 g to 2:40', () => {
    expect(getDurationMs(createStages({ method: 'v60', doseG: 15, yieldG: 250 }))).toBe(160000);
  });

  test.each([
    [5, 80, [45, 20, 20, 15, 50]],
    [22, 375, [45, 25, 25, 15, 75]],
    [100, 1700, [45, 45, 45, 15, 150]],
  ])('rounds and limits the V60 durations for %d : %d g', (doseG, yieldG, expected) => {
    const stages = createStages({ method: 'v60', doseG, yieldG });

    expect(stages.map((stage) => stage.seconds)).toEqual(expected);
  });

  test('builds the French press stages for 30 : 500 g', () => {
    expect(listStages('frenchpress', 30, 500)).toEqual([
      ['Pour', 20, 500],
      ['Steep', 220, undefined],
      ['Break and skim', 30, undefined],
      ['Settle', 240, undefined],
      ['Press', 30, undefined],
    ]);
  });

  test.each([
    [200, 10],
    [350, 14],
    [1500, 40],
  ])('pours %d g into a French press in %d s', (yieldG, expectedSeconds) => {
    const [pour] = createStages({ method: 'frenchpress', doseG: 20, yieldG });

    expect(pour.seconds).toBe(expectedSeconds);
  });
});

describe('getBrewError', () => {
  test.each([
    ['espresso', 2],
    ['v60', 10],
    ['v60', 9.995],
    ['frenchpress', 25],
  ])('accepts %s at 1:%d', (method, ratio) => {
    expect(getBrewError({ method, ratio })).toBeNull();
  });

  test('names the range for a filter ratio below 10', () => {
    expect(getBrewError({ method: 'v60', ratio: 9.99 })).toBe(
      'The timer needs a ratio from 1:10 to 1:25.'
    );
  });
});

describe('properties', () => {
  function createRecipeArbitrary(method) {
    return fc
      .tuple(fc.integer({ min: 1, max: 80 }), fc.integer({ min: 10, max: 25 }))
      .map(([doseG, ratio]) => createRecipe({ method, doseG, yieldG: doseG * ratio }));
  }

  test('V60 targets rise to the total water', () => {
    fc.assert(
      fc.property(createRecipeArbitrary('v60'), (recipe) => {
        const [bloom, firstPour, secondPour] = createStages(recipe);

        expect(bloom.targetG).toBeLessThan(firstPour.targetG);
        expect(firstPour.targetG).toBeLessThan(secondPour.targetG);
        expect(secondPour.targetG).toBe(recipe.yieldG);
      })
    );
  });

  test('a French press pour and steep take 4:00 together', () => {
    fc.assert(
      fc.property(createRecipeArbitrary('frenchpress'), (recipe) => {
        expect(getDurationMs(createStages(recipe).slice(0, 2))).toBe(240000);
      })
    );
  });
});

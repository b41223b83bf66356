import { createRecipe } from '../../src/domain/recipe/solveRecipe';

const SHOT_INTERVAL_MS = 4 * 60 * 1000;

const RECIPES = [
  { name: 'Sunday press for two', method: 'frenchpress', doseG: 45, yieldG: 700 },
  { name: 'Guji natural, one cup', method: 'v60', doseG: 15, yieldG: 250 },
  { name: 'House espresso', method: 'espresso', doseG: 18, yieldG: 38 },
];

/** A dial-in that follows each suggestion. */
const SHOTS = [
  { seconds: 18.6, yieldG: 36, grindSetting: '14', taste: 'sour' },
  { seconds: 36.2, yieldG: 36, grindSetting: '10', taste: 'bitter' },
  { seconds: 23.1, yieldG: 36, grindSetting: '12', taste: 'sourAndBitter' },
  { seconds: 27.4, yieldG: 36, grindSetting: '12', taste: 'sour' },
  { seconds: 28.7, yieldG: 38, grindSetting: '12', taste: 'balanced' },
];

export function createBrewingSamples(nowMs) {
  return {
    recipe: RECIPES.map(({ name, ...weights }, index) => ({
      id: `sample-recipe-${index + 1}`,
      name,
      ...createRecipe(weights),
    })),
    shotRecord: SHOTS.map((shot, index) => ({
      id: `sample-shot-${index + 1}`,
      doseG: 18,
      createdAt: new Date(nowMs - (SHOTS.length - index) * SHOT_INTERVAL_MS).toISOString(),
      ...shot,
    })),
  };
}

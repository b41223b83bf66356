import { formatField } from './recipeFields';
import { createRecipe } from './solveRecipe';

/** `yieldStepG` and `ratioStep` are the increments of the calculator's steppers. */
export const BREW_METHODS = {
  espresso: {
    title: 'Espresso',
    defaultRecipe: createRecipe({ method: 'espresso', doseG: 18, yieldG: 36 }),
    yieldStepG: 1,
    ratioStep: 0.1,
    presets: [
      { title: 'Ristretto', ratio: 1.5 },
      { title: 'Classic', ratio: 2 },
      { title: 'Lungo', ratio: 3 },
    ],
  },
  v60: {
    title: 'V60',
    defaultRecipe: createRecipe({ method: 'v60', doseG: 30, yieldG: 500 }),
    yieldStepG: 10,
    ratioStep: 0.5,
    presets: [
      { title: 'Rich', ratio: 15 },
      { title: 'Classic', ratio: 50 / 3 },
      { title: 'Light', ratio: 18 },
    ],
  },
  frenchpress: {
    title: 'French press',
    defaultRecipe: createRecipe({ method: 'frenchpress', doseG: 30, yieldG: 500 }),
    yieldStepG: 10,
    ratioStep: 0.5,
    presets: [
      { title: 'Bold', ratio: 13 },
      { title: 'Rich', ratio: 15 },
      { title: 'Classic', ratio: 50 / 3 },
    ],
  },
};

export const BREW_METHOD_IDS = Object.keys(BREW_METHODS);

/** Returns the preset whose displayed ratio equals that of `recipe`, or undefined. */
export function findPreset(recipe) {
  const ratioText = formatField(recipe, 'ratio');
  return BREW_METHODS[recipe.method].presets.find(
    (preset) => formatField(preset, 'ratio') === ratioText
  );
}

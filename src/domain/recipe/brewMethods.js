import { formatField, formatWeights } from './recipeFields';
import { createRecipe } from './solveRecipe';

/** `steps` holds the increment of each field's stepper. */
export const BREW_METHODS = {
  espresso: {
    title: 'Espresso',
    defaultRecipe: createRecipe({ method: 'espresso', doseG: 18, yieldG: 36 }),
    steps: { dose: 0.5, yield: 1, ratio: 0.1 },
    presets: [
      { title: 'Ristretto', ratio: 1.5 },
      { title: 'Classic', ratio: 2 },
      { title: 'Lungo', ratio: 3 },
    ],
  },
  v60: {
    title: 'V60',
    defaultRecipe: createRecipe({ method: 'v60', doseG: 30, yieldG: 500 }),
    steps: { dose: 1, yield: 10, ratio: 0.5 },
    presets: [
      { title: 'Rich', ratio: 15 },
      { title: 'Classic', ratio: 50 / 3 },
      { title: 'Light', ratio: 18 },
    ],
  },
  frenchpress: {
    title: 'French press',
    defaultRecipe: createRecipe({ method: 'frenchpress', doseG: 30, yieldG: 500 }),
    steps: { dose: 1, yield: 10, ratio: 0.5 },
    presets: [
      { title: 'Bold', ratio: 13 },
      { title: 'Rich', ratio: 15 },
      { title: 'Classic', ratio: 50 / 3 },
    ],
  },
};

export const BREW_METHOD_IDS = Object.keys(BREW_METHODS);

export const BREW_METHOD_OPTIONS = BREW_METHOD_IDS.map((value) => ({
  value,
  label: BREW_METHODS[value].title,
}));

/** "V60 · 30 g : 500 g" */
export function formatRecipeTitle(recipe) {
  return `${BREW_METHODS[recipe.method].title} · ${formatWeights(recipe)}`;
}

/** Returns the preset whose displayed ratio equals that of `recipe`, or undefined. */
export function findPreset(recipe) {
  const ratioText = formatField(recipe, 'ratio');
  return BREW_METHODS[recipe.method].presets.find(
    (preset) => formatField(preset, 'ratio') === ratioText
  );
}

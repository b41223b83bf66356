import { formatDecimal, roundDecimal } from '../numbers/decimal';

/** The number rule of each field, keyed by the values that `recipe.locked` takes. */
export const RECIPE_FIELDS = {
  dose: { property: 'doseG', label: 'Dose', unit: 'g', min: 1, max: 100, decimalCount: 1 },
  yield: { property: 'yieldG', label: 'Yield', unit: 'g', min: 1, max: 2000, decimalCount: 1 },
  ratio: { property: 'ratio', label: 'Ratio', min: 1, max: 25, decimalCount: 2, isRatio: true },
};

export const RECIPE_FIELD_IDS = Object.keys(RECIPE_FIELDS);

export function formatField(recipe, fieldId) {
  const { property, decimalCount } = RECIPE_FIELDS[fieldId];
  return formatDecimal(recipe[property], decimalCount);
}

/** "18 g : 36 g" */
export function formatWeights(recipe) {
  return `${formatField(recipe, 'dose')} g : ${formatField(recipe, 'yield')} g`;
}

/** Tests the displayed value, so a solved yield of 2000.04 g, shown as 2000, is in range. */
export function isFieldInRange(recipe, fieldId) {
  const { property, decimalCount, min, max } = RECIPE_FIELDS[fieldId];
  const displayedValue = roundDecimal(recipe[property], decimalCount);
  return displayedValue >= min && displayedValue <= max;
}

export function isRecipeInRange(recipe) {
  return RECIPE_FIELD_IDS.every((fieldId) => isFieldInRange(recipe, fieldId));
}

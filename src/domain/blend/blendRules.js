import { RECIPE_FIELDS } from '../recipe/recipeFields';

export const MAX_COMPONENT_COUNT = 10;

export const BLEND_RULES = {
  cost: { label: 'Cost per kg', min: 0, max: 10000000 },
  share: { label: 'Share', unit: '%', min: 0, max: 100, step: 5 },
  dose: { ...RECIPE_FIELDS.dose, step: 0.5 },
  margin: { label: 'Margin', unit: '%', min: 0, max: 90, step: 1 },
  extras: { label: 'Milk, cup and extras', min: 0, max: 1000000 },
};

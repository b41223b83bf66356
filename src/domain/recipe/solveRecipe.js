import Big from 'big.js';

import { RECIPE_FIELDS } from './recipeFields';

const SOLVERS = {
  dose: ({ yieldG, ratio }) => Big(yieldG).div(ratio),
  yield: ({ doseG, ratio }) => Big(doseG).times(ratio),
  ratio: ({ doseG, yieldG }) => Big(yieldG).div(doseG),
};

// Indexed by the locked field, then by the edited field. An edit of the locked field itself holds
// the ratio, or the dose when the ratio is the one edited.
const SOLVED_FIELD_IDS = {
  dose: { dose: 'yield', yield: 'ratio', ratio: 'yield' },
  yield: { dose: 'ratio', yield: 'dose', ratio: 'dose' },
  ratio: { dose: 'yield', yield: 'dose', ratio: 'yield' },
};

export function getSolvedFieldId(lockedFieldId, editedFieldId) {
  return SOLVED_FIELD_IDS[lockedFieldId][editedFieldId];
}

/**
 * Sets field `fieldId` to `value`, which must be positive, and solves the dependent field.
 * The solved value is neither rounded nor clamped.
 */
export function solveRecipe(recipe, fieldId, value) {
  const editedRecipe = { ...recipe, [RECIPE_FIELDS[fieldId].property]: value };
  const solvedFieldId = getSolvedFieldId(recipe.locked, fieldId);
  const solvedValue = SOLVERS[solvedFieldId](editedRecipe).toNumber();
  return { ...editedRecipe, [RECIPE_FIELDS[solvedFieldId].property]: solvedValue };
}

/** Returns a recipe with the dose locked and the ratio solved. */
export function createRecipe({ method, doseG, yieldG }) {
  return solveRecipe({ method, doseG, locked: 'dose' }, 'yield', yieldG);
}

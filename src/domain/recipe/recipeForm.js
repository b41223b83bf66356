import Big from 'big.js';

import { formatFieldText } from '../numbers/formatFieldText';
import { getRangeMessage, readNumber, stepNumber } from '../numbers/readNumber';
import { BREW_METHODS } from './brewMethods';
import { formatField, isFieldInRange, RECIPE_FIELD_IDS, RECIPE_FIELDS } from './recipeFields';
import { getSolvedFieldId, solveRecipe } from './solveRecipe';

/** `recipe` holds the last valid input and `typedTexts` holds each field's text as it was typed. */
export function createForm(recipe) {
  return { recipe, typedTexts: {}, solvedFieldId: null };
}

function applyEdit(form, fieldId, { value, text }) {
  const solvedFieldId = getSolvedFieldId(form.recipe.locked, fieldId);
  return {
    recipe: value === null ? form.recipe : solveRecipe(form.recipe, fieldId, value),
    typedTexts: { ...form.typedTexts, [fieldId]: text, [solvedFieldId]: null },
    solvedFieldId,
  };
}

export function setFieldText(form, fieldId, text, decimalSeparator) {
  const { value } = readNumber(text, RECIPE_FIELDS[fieldId], decimalSeparator);
  return applyEdit(form, fieldId, { value, text });
}

export function setFieldValue(form, fieldId, value) {
  return applyEdit(form, fieldId, { value, text: null });
}

/** Moves a field to the next multiple of its step in `direction`: 16.67 becomes 17 or 16.5. */
export function stepField(form, fieldId, direction) {
  const step = BREW_METHODS[form.recipe.method].steps[fieldId];
  const roundingMode = direction > 0 ? Big.roundDown : Big.roundUp;
  const alignedValue = Big(formatField(form.recipe, fieldId))
    .div(step)
    .round(0, roundingMode)
    .times(step);
  const rule = { ...RECIPE_FIELDS[fieldId], step };
  return setFieldValue(form, fieldId, stepNumber(alignedValue, direction, rule));
}

export function lockField(form, fieldId) {
  return { ...form, recipe: { ...form.recipe, locked: fieldId } };
}

function readField(form, fieldId, decimalSeparator) {
  const rule = RECIPE_FIELDS[fieldId];
  const text = form.typedTexts[fieldId] ?? null;
  if (text !== null) {
    const { errorMessage } = readNumber(text, rule, decimalSeparator);
    return { text, errorMessage, isUnreadable: errorMessage !== null };
  }
  const errorMessage = isFieldInRange(form.recipe, fieldId) ? null : getRangeMessage(rule);
  return {
    text: formatFieldText(formatField(form.recipe, fieldId), decimalSeparator),
    errorMessage,
    isUnreadable: false,
  };
}

/** Returns `{ fields: [{ id, text, errorMessage }], isValid }`. */
export function readForm(form, decimalSeparator = '.') {
  const fields = RECIPE_FIELD_IDS.map((id) => ({ id, ...readField(form, id, decimalSeparator) }));
  const hasUnreadableInput = fields.some((field) => field.isUnreadable);
  // A value solved from earlier input would contradict the text on the screen.
  const isStale = (field) => hasUnreadableInput && field.id === form.solvedFieldId;
  return {
    fields: fields.map((field) =>
      isStale(field) ? { ...field, text: '', errorMessage: null } : field
    ),
    isValid: fields.every((field) => field.errorMessage === null),
  };
}

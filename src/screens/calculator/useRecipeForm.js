import * as v from 'valibot';

import { useServices } from '../../context/services';
import { BREW_METHODS } from '../../domain/recipe/brewMethods';
import { RECIPE_FIELD_IDS } from '../../domain/recipe/recipeFields';
import {
  createForm,
  lockField,
  readForm,
  setFieldText,
  setFieldValue,
  stepField,
} from '../../domain/recipe/recipeForm';
import { useToolInputs } from '../../hooks/useToolInputs';
import { brewMethodSchema, recipeSchema } from '../../storage/models/recipe';

const fieldIdSchema = v.picklist(RECIPE_FIELD_IDS);
const formSchema = v.object({
  recipe: recipeSchema,
  typedTexts: v.record(fieldIdSchema, v.nullable(v.string())),
  solvedFieldId: v.nullable(fieldIdSchema),
});
const inputsSchema = v.object({
  method: brewMethodSchema,
  forms: v.record(brewMethodSchema, formSchema),
});

const DEFAULT_INPUTS = { method: 'espresso', forms: {} };

function getForm({ method, forms }) {
  return forms[method] ?? createForm(BREW_METHODS[method].defaultRecipe);
}

/** A deep link can put anything in `recipeParam`. Parsing also drops a record's id and name. */
function openRecipe(inputs, recipeParam) {
  const { success, output: recipe } = v.safeParse(recipeSchema, recipeParam);
  if (!success) return inputs;
  return { method: recipe.method, forms: { ...inputs.forms, [recipe.method]: createForm(recipe) } };
}

/** The calculator's state: one remembered form for each method, opened on `recipeParam` if given. */
export function useRecipeForm(recipeParam) {
  const { decimalSeparator } = useServices().locale;
  const [inputs, setInputs] = useToolInputs('calculator', {
    schema: inputsSchema,
    defaultInputs: DEFAULT_INPUTS,
    getInitialInputs: (storedInputs) => openRecipe(storedInputs, recipeParam),
  });
  const form = getForm(inputs);

  function updateForm(applyChange, ...args) {
    setInputs((current) => ({
      ...current,
      forms: { ...current.forms, [current.method]: applyChange(getForm(current), ...args) },
    }));
  }

  return {
    ...readForm(form, decimalSeparator),
    recipe: form.recipe,
    solvedFieldId: form.solvedFieldId,
    selectMethod: (method) => setInputs((current) => ({ ...current, method })),
    setText: (fieldId, text) => updateForm(setFieldText, fieldId, text, decimalSeparator),
    setRatio: (ratio) => updateForm(setFieldValue, 'ratio', ratio),
    stepField: (fieldId, direction) => updateForm(stepField, fieldId, direction),
    lockField: (fieldId) => updateForm(lockField, fieldId),
  };
}

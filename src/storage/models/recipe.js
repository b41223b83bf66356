import * as v from 'valibot';

import { BREW_METHOD_IDS } from '../../domain/recipe/brewMethods';
import { isRecipeInRange, RECIPE_FIELD_IDS } from '../../domain/recipe/recipeFields';
import { defineListModel, idSchema } from '../defineModel';

const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

export const brewMethodSchema = v.picklist(BREW_METHOD_IDS);

/** A recipe that is being edited or brewed. Only a saved one must be in range. */
export const recipeSchema = v.object({
  method: brewMethodSchema,
  doseG: positiveNumberSchema,
  yieldG: positiveNumberSchema,
  ratio: positiveNumberSchema,
  locked: v.picklist(RECIPE_FIELD_IDS),
});

export const recipeModel = defineListModel({
  name: 'recipe',
  label: 'your recipes',
  schema: v.config(
    v.pipe(
      v.object({ id: idSchema, name: v.string(), ...recipeSchema.entries }),
      v.check(isRecipeInRange)
    ),
    // `isRecipeInRange` throws on a value that is not finite.
    { abortPipeEarly: true }
  ),
});

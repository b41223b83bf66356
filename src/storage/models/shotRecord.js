import * as v from 'valibot';

import { RECIPE_FIELDS } from '../../domain/recipe/recipeFields';
import { TASTE_LABELS } from '../../domain/shots/suggestChange';
import { createRangeSchema, defineListModel, idSchema, timestampSchema } from '../defineModel';

export const shotRecordModel = defineListModel({
  name: 'shotRecord',
  label: 'your shot log',
  schema: v.object({
    id: idSchema,
    seconds: v.pipe(v.number(), v.finite(), v.minValue(0)),
    doseG: createRangeSchema(RECIPE_FIELDS.dose),
    yieldG: createRangeSchema(RECIPE_FIELDS.yield),
    grindSetting: v.string(),
    taste: v.picklist(Object.keys(TASTE_LABELS)),
    createdAt: timestampSchema,
  }),
});

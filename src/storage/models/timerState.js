import * as v from 'valibot';

import { TIMER_STATUSES } from '../../domain/timer/timer';
import { defineValueModel } from '../defineModel';
import { brewMethodSchema, recipeSchema } from './recipe';

export const timerStateModel = defineValueModel({
  name: 'timerState',
  label: 'your last timer',
  schema: v.object({
    recipe: recipeSchema,
    lastRecipes: v.record(brewMethodSchema, recipeSchema),
    status: v.picklist(TIMER_STATUSES),
    elapsedMs: v.pipe(v.number(), v.finite(), v.minValue(0)),
    updatedAtMs: v.pipe(v.number(), v.finite()),
  }),
});

import * as v from 'valibot';

import { mapWaterParameters } from '../../domain/water/waterParameters';
import { createRangeSchema, defineListModel, idSchema, timestampSchema } from '../defineModel';

/** A parameter that was not tested is null. */
export const waterTestModel = defineListModel({
  name: 'waterTest',
  label: 'your water tests',
  schema: v.object({
    id: idSchema,
    ...mapWaterParameters(({ inputRange }) => v.nullable(createRangeSchema(inputRange))),
    at: timestampSchema,
  }),
});

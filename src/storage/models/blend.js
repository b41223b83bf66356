import * as v from 'valibot';

import { BLEND_RULES, MAX_COMPONENT_COUNT } from '../../domain/blend/blendRules';
import { CURRENCIES } from '../../domain/blend/money';
import { createRangeSchema, defineListModel, idSchema } from '../defineModel';

const minorAmountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export function createComponentListSchema(entries) {
  return v.pipe(v.array(v.object(entries)), v.minLength(1), v.maxLength(MAX_COMPONENT_COUNT));
}

export const currencySchema = v.picklist(Object.keys(CURRENCIES));

export const blendModel = defineListModel({
  name: 'blend',
  label: 'your blends',
  schema: v.object({
    id: idSchema,
    name: v.string(),
    components: createComponentListSchema({
      bean: v.string(),
      costPerKgMinor: minorAmountSchema,
      sharePct: createRangeSchema(BLEND_RULES.share),
    }),
    currency: currencySchema,
    doseG: createRangeSchema(BLEND_RULES.dose),
    marginPct: createRangeSchema(BLEND_RULES.margin),
    extrasMinor: v.optional(minorAmountSchema, 0),
  }),
});

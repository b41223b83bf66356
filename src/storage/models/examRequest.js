import * as v from 'valibot';

import { defineListModel, idSchema, timestampSchema } from '../defineModel';

const localDateSchema = v.pipe(v.string(), v.isoDate());

export const examRequestModel = defineListModel({
  name: 'examRequest',
  label: 'your exam requests',
  schema: v.object({
    id: idSchema,
    name: v.string(),
    contact: v.string(),
    windowFrom: localDateSchema,
    windowTo: localDateSchema,
    city: v.string(),
    status: v.picklist(['draft', 'sent']),
    at: timestampSchema,
  }),
});

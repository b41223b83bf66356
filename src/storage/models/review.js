import * as v from 'valibot';

import { defineListModel, idSchema, timestampSchema } from '../defineModel';

export const reviewModel = defineListModel({
  name: 'review',
  label: 'your reviews',
  schema: v.object({
    id: idSchema,
    cafe: v.string(),
    coffee: v.string(),
    stars: v.picklist([1, 2, 3, 4, 5]),
    notes: v.string(),
    photoPaths: v.pipe(v.array(v.string()), v.maxLength(4)),
    cuppingSessionId: v.nullish(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
});

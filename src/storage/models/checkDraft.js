import * as v from 'valibot';

import { defineListModel, idSchema } from '../defineModel';

/** The unfinished check of each module. `id` becomes the id of the attempt. */
export const checkDraftModel = defineListModel({
  name: 'checkDraft',
  label: 'your unfinished checks',
  idField: 'moduleId',
  schema: v.object({
    id: idSchema,
    moduleId: idSchema,
    pageIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
    items: v.array(
      v.object({
        questionId: idSchema,
        optionOrder: v.array(v.number()),
        answer: v.nullable(v.number()),
      })
    ),
  }),
});

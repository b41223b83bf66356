import * as v from 'valibot';

import { defineListModel, idSchema, timestampSchema } from '../defineModel';

export const lessonProgressModel = defineListModel({
  name: 'lessonProgress',
  label: 'your lesson progress',
  idField: 'lessonId',
  schema: v.object({
    lessonId: idSchema,
    opened: v.boolean(),
    done: v.boolean(),
    updatedAt: timestampSchema,
  }),
});

import * as v from 'valibot';

import { defineListModel, idSchema, timestampSchema } from '../defineModel';

export const practiceItemModel = defineListModel({
  name: 'practiceItem',
  label: 'your practice questions',
  idField: 'questionId',
  schema: v.object({
    questionId: idSchema,
    correctCount: v.picklist([0, 1, 2, 3]),
    dueAt: timestampSchema,
  }),
});

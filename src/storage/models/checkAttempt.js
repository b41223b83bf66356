import * as v from 'valibot';

import { createRangeSchema, defineListModel, idSchema, timestampSchema } from '../defineModel';

export const checkAttemptModel = defineListModel({
  name: 'checkAttempt',
  label: 'your check results',
  schema: v.object({
    id: idSchema,
    moduleId: idSchema,
    score: createRangeSchema({ min: 0, max: 100 }),
    passed: v.boolean(),
    questionIds: v.array(idSchema),
    answers: v.array(v.number()),
    takenAt: timestampSchema,
  }),
});

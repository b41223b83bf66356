import * as v from 'valibot';

import { CUPPING_ATTRIBUTES, SCORE_RANGE } from '../../domain/cupping/cuppingScore';
import { createRangeSchema, defineListModel, idSchema, timestampSchema } from '../defineModel';

const scoreSchema = v.pipe(createRangeSchema(SCORE_RANGE), v.multipleOf(SCORE_RANGE.step));

const attributeIds = CUPPING_ATTRIBUTES.map(({ id }) => id);

export const cuppingScoresSchema = v.object(v.entriesFromList(attributeIds, scoreSchema));

export const cuppingSessionModel = defineListModel({
  name: 'cuppingSession',
  label: 'your cupping sessions',
  schema: v.object({
    id: idSchema,
    sampleName: v.string(),
    scores: cuppingScoresSchema,
    total: createRangeSchema({ min: 72, max: 100 }),
    notes: v.string(),
    createdAt: timestampSchema,
  }),
});

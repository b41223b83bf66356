import * as v from 'valibot';

import { MAX_PHOTO_COUNT, PHOTO_FILE_NAME_PATTERN } from '../../domain/reviews/photoRules';
import { STAR_VALUES } from '../../domain/reviews/rating';
import { defineListModel, idSchema, timestampSchema } from '../defineModel';

const photoFileNameSchema = v.pipe(v.string(), v.regex(PHOTO_FILE_NAME_PATTERN));

/** The fields that the editor sets. `photoPaths` holds file names in the photo directory. */
export const REVIEW_FIELD_SCHEMAS = {
  cafe: v.string(),
  coffee: v.string(),
  stars: v.picklist(STAR_VALUES),
  notes: v.string(),
  photoPaths: v.pipe(v.array(photoFileNameSchema), v.maxLength(MAX_PHOTO_COUNT)),
  cuppingSessionId: v.nullish(idSchema),
};

export const reviewModel = defineListModel({
  name: 'review',
  label: 'your reviews',
  schema: v.object({
    id: idSchema,
    ...REVIEW_FIELD_SCHEMAS,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
});

import * as v from 'valibot';

import { defineListModel, idSchema } from '../defineModel';
import { REVIEW_FIELD_SCHEMAS } from './review';

/** Unsaved editor input. `id` is the id of the review that it edits or will become. */
export const reviewDraftModel = defineListModel({
  name: 'reviewDraft',
  label: 'your unfinished reviews',
  schema: v.object({
    id: idSchema,
    ...REVIEW_FIELD_SCHEMAS,
    stars: v.nullable(REVIEW_FIELD_SCHEMAS.stars),
    isImportingPhotos: v.boolean(),
  }),
});

import { areInputsEqual } from '../forms/areInputsEqual';
import { combineFieldResults, createFieldResult } from '../forms/fieldResults';
import { readName, readNotes } from '../text/readText';

const BLANK_FIELDS = {
  cafe: '',
  coffee: '',
  stars: null,
  notes: '',
  photoPaths: [],
  cuppingSessionId: null,
};

function pickFields(source = BLANK_FIELDS) {
  const { cafe, coffee, stars, notes, photoPaths, cuppingSessionId = null } = source;
  return { cafe, coffee, stars, notes, photoPaths, cuppingSessionId };
}

/** Returns a draft that holds the fields of `review`, or a blank one if `review` is undefined. */
export function createDraft(id, review) {
  return { id, ...pickFields(review), isImportingPhotos: false };
}

/** Returns the stored draft of a review that has never been saved, if there is one. */
export function findNewReviewDraft(drafts, reviews) {
  return drafts.find((draft) => !reviews.some((review) => review.id === draft.id));
}

/** An open picker counts as a change, so that a blank draft is stored to receive its photo. */
export function hasDraftChanges(draft, review) {
  return draft.isImportingPhotos || !areInputsEqual(pickFields(draft), pickFields(review));
}

/** Validates `draft`. Returns `{ values, errorMessages }`, where `values` is null if invalid. */
export function readDraft(draft) {
  return combineFieldResults({
    cafe: readName(draft.cafe, { emptyMessage: "Enter the café's name." }),
    coffee: readName(draft.coffee, { isRequired: false }),
    stars: createFieldResult(draft.stars, draft.stars ? null : 'Choose from 1 to 5 stars.'),
    notes: readNotes(draft.notes),
  });
}

/** Returns the record for the valid `draft`. `savedReview` is the record that it replaces, if any. */
export function createReview(draft, savedReview, nowMs) {
  const updatedAt = new Date(nowMs).toISOString();
  return {
    id: draft.id,
    ...pickFields(draft),
    ...readDraft(draft).values,
    createdAt: savedReview?.createdAt ?? updatedAt,
    updatedAt,
  };
}

/** Returns the photo file names in `record` that `otherRecord` lacks. Either may be undefined. */
export function subtractPhotos(record, otherRecord) {
  const keptFileNames = otherRecord?.photoPaths ?? [];
  return (record?.photoPaths ?? []).filter((fileName) => !keptFileNames.includes(fileName));
}

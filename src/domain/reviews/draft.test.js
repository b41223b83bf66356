import { createReviewRecord } from '../../../test/createReviewRecord';
import {
  createDraft,
  createReview,
  findNewReviewDraft,
  hasDraftChanges,
  readDraft,
  subtractPhotos,
} from './draft';

const review = createReviewRecord();
const draft = createDraft(review.id, review);
const NOW_MS = Date.parse('2027-03-02T09:00:00Z');

test('requires only a café name and a rating', () => {
  expect(readDraft(createDraft('new')).errorMessages).toEqual({
    cafe: "Enter the café's name.",
    coffee: null,
    stars: 'Choose from 1 to 5 stars.',
    notes: null,
  });
});

test.each([
  ['cafe', 81],
  ['coffee', 81],
  ['notes', 2001],
])('rejects %s of %i characters', (fieldName, length) => {
  expect(readDraft({ ...draft, [fieldName]: 'a'.repeat(length) }).values).toBeNull();
});

test('saves trimmed text and no editor state', () => {
  expect(createReview({ ...draft, cafe: '  Corner   Bar ' }, undefined, NOW_MS)).toEqual({
    ...review,
    createdAt: '2027-03-02T09:00:00.000Z',
    updatedAt: '2027-03-02T09:00:00.000Z',
  });
});

test('keeps the creation time of an edited review', () => {
  expect(createReview(draft, review, NOW_MS).createdAt).toBe('2027-02-15T12:00:00.000Z');
});

test('finds no changes in an untouched draft', () => {
  expect(hasDraftChanges(draft, review)).toBe(false);
});

test('treats an open picker as a change', () => {
  expect(hasDraftChanges({ ...createDraft('new'), isImportingPhotos: true })).toBe(true);
});

test('does not resume the draft of a saved review as a new review', () => {
  expect(findNewReviewDraft([draft, createDraft('new')], [review]).id).toBe('new');
});

test('subtracts the photos that the other record keeps', () => {
  const record = { photoPaths: ['a.jpg', 'b.jpg'] };

  expect(subtractPhotos(record, { photoPaths: ['b.jpg', 'c.jpg'] })).toEqual(['a.jpg']);
});

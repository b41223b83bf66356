import { useServices } from '../../context/services';
import { createReview, subtractPhotos } from '../../domain/reviews/draft';
import { useCollection } from '../../hooks/useCollection';
import { reviewModel } from '../../storage/models/review';
import { reviewDraftModel } from '../../storage/models/reviewDraft';

/** The writes that involve photo files. A file is deleted only after no record refers to it. */
export function useReviewActions() {
  const { photos } = useServices();
  const reviews = useCollection(reviewModel);
  const drafts = useCollection(reviewDraftModel);

  const findRecord = (collection, id) => collection.getData().find((record) => record.id === id);

  async function saveReview(draft) {
    const previousReview = findRecord(reviews, draft.id);
    await reviews.saveRecord(createReview(draft, previousReview, Date.now()));
    // The review is saved. A draft that stays behind has its id, so it cannot become a duplicate.
    await drafts.deleteRecord(draft.id).catch(() => {});
    photos.deletePhotos(subtractPhotos(previousReview, draft));
  }

  async function discardDraft(draft) {
    await drafts.deleteRecord(draft.id);
    photos.deletePhotos(subtractPhotos(draft, findRecord(reviews, draft.id)));
  }

  async function deleteReview(review) {
    // The draft goes first: without its review it would reappear as an unfinished new one.
    const draft = findRecord(drafts, review.id);
    if (draft) await discardDraft(draft);
    await reviews.deleteRecord(review.id);
    photos.deletePhotos(review.photoPaths);
  }

  return { saveReview, discardDraft, deleteReview };
}

import { useRef, useState } from 'react';

import { createDraft, findNewReviewDraft, hasDraftChanges } from '../../../domain/reviews/draft';
import { useCollection } from '../../../hooks/useCollection';
import { createId } from '../../../storage/createId';
import { reviewModel } from '../../../storage/models/review';
import { reviewDraftModel } from '../../../storage/models/reviewDraft';

/**
 * Holds the draft of `review`, or of a new review if it is undefined, and stores every change, so
 * that the draft survives if the app is killed. Resumes a stored draft if there is one.
 */
export function useStoredDraft(review) {
  const reviews = useCollection(reviewModel);
  const drafts = useCollection(reviewDraftModel);

  const [draft, setDraft] = useState(() => {
    const storedDraft = review
      ? drafts.getData().find(({ id }) => id === review.id)
      : findNewReviewDraft(drafts.getData(), reviews.getData());
    return storedDraft ?? createDraft(review?.id ?? createId(), review);
  });

  // Callers that await a picker or a dialog need the draft as it is then. Null once it is closed.
  const openDraftRef = useRef(draft);

  /** Merges `changes` into the draft, and resolves when the write has settled. */
  async function updateDraft(changes) {
    if (!openDraftRef.current) return;
    const nextDraft = { ...openDraftRef.current, ...changes };
    openDraftRef.current = nextDraft;
    setDraft(nextDraft);
    try {
      if (hasDraftChanges(nextDraft, review)) await drafts.saveRecord(nextDraft);
      else await drafts.deleteRecord(nextDraft.id);
    } catch {
      // The editor still holds the input. The next change retries, and Save reports any failure.
    }
  }

  return {
    draft,
    updateDraft,
    getOpenDraft: () => openDraftRef.current,

    /** Runs `finish(draft)` once, with updates blocked. If it rejects, the draft reopens. */
    async closeDraft(finish) {
      const finalDraft = openDraftRef.current;
      if (!finalDraft) return;
      openDraftRef.current = null;
      try {
        await finish(finalDraft);
      } catch (error) {
        openDraftRef.current = finalDraft;
        throw error;
      }
    },
  };
}

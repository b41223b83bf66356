import { useEffect, useState } from 'react';

import { getModuleQuestions, getQuestion } from '../../curriculum/questions';
import {
  addAttempt,
  canResumeDraft,
  createDraft,
  getMisses,
  gradeDraft,
} from '../../domain/learning/check';
import { scheduleMisses } from '../../domain/learning/practice';
import { useCollection } from '../../hooks/useCollection';
import { createId } from '../../storage/createId';
import { checkAttemptModel } from '../../storage/models/checkAttempt';
import { checkDraftModel } from '../../storage/models/checkDraft';
import { practiceItemModel } from '../../storage/models/practiceItem';

const ignoreError = () => {};

function openDraft(moduleId, drafts, attempts) {
  const questions = getModuleQuestions(moduleId);
  const storedDraft = drafts.find((draft) => draft.moduleId === moduleId);
  if (storedDraft && canResumeDraft(storedDraft, questions, attempts)) return storedDraft;
  return createDraft({
    id: createId(),
    moduleId,
    questions,
    attempts,
    getRandomNumber: Math.random,
  });
}

/** Resumes or starts the check of `moduleId`, and stores its draft after every change. */
export function useCheck(moduleId) {
  const drafts = useCollection(checkDraftModel);
  const attempts = useCollection(checkAttemptModel);
  const practiceItems = useCollection(practiceItemModel);
  const [draft, setDraft] = useState(() =>
    openDraft(moduleId, drafts.getData(), attempts.getData())
  );
  const [isDraftStored, setIsDraftStored] = useState(true);
  // After a failed read the blank draft must not replace a stored one that has answers.
  const [fallbackDraft] = useState(() => (drafts.isReady() ? null : draft));

  useEffect(() => {
    if (draft === fallbackDraft) return;
    drafts.saveRecord(draft).then(
      () => setIsDraftStored(true),
      () => setIsDraftStored(false)
    );
  }, [drafts, draft, fallbackDraft]);

  // The attempt is the write that matters. If the app terminates before it, the draft resumes; if
  // after it, `canResumeDraft` rejects the leftover draft.
  async function submitCheck() {
    const nowMs = Date.now();
    const attempt = gradeDraft(draft, getQuestion, nowMs);
    const missedIds = getMisses(attempt, getQuestion).map(({ question }) => question.id);
    await practiceItems
      .update((items) => scheduleMisses(items, missedIds, nowMs))
      .catch(ignoreError);
    await attempts.update((records) => addAttempt(records, attempt));
    await drafts.deleteRecord(moduleId).catch(ignoreError);
    return attempt;
  }

  return { draft, setDraft, isDraftStored, submitCheck };
}

import { useCallback, useState } from 'react';
import * as v from 'valibot';

import { calculateCuppingTotal, createScores } from '../../domain/cupping/cuppingScore';
import { readName, readNotes } from '../../domain/text/readText';
import { useRecordForm } from '../../hooks/useRecordForm';
import { cuppingScoresSchema, cuppingSessionModel } from '../../storage/models/cuppingSession';

const UNTITLED_NAME = 'Untitled sample';

const DRAFT = {
  toolId: 'cupping',
  schema: v.object({ sampleName: v.string(), scores: cuppingScoresSchema, notes: v.string() }),
  defaultInputs: { sampleName: '', scores: createScores(), notes: '' },
  isSingleUse: true,
};

function createInputs({ sampleName, scores, notes }) {
  return { sampleName, scores, notes };
}

export function useCuppingForm({ session, shouldCloseOnSave }) {
  const form = useRecordForm({
    model: cuppingSessionModel,
    record: session,
    createInputs,
    draft: DRAFT,
    shouldCloseOnSave,
  });
  const { inputs, setInputs } = form;
  const [lastSavedSession, setLastSavedSession] = useState(null);
  const sampleName = readName(inputs.sampleName, { isRequired: false });
  const notes = readNotes(inputs.notes);
  const total = calculateCuppingTotal(inputs.scores);

  // Stable, so that dragging one slider does not render the other six.
  const setScore = useCallback(
    (attributeId, score) =>
      setInputs((current) => ({ ...current, scores: { ...current.scores, [attributeId]: score } })),
    [setInputs]
  );

  async function saveSession() {
    const fields = {
      sampleName: sampleName.value || UNTITLED_NAME,
      scores: inputs.scores,
      total,
      notes: notes.value,
      createdAt: session?.createdAt ?? new Date().toISOString(),
    };
    const wasSaved = await form.saveAction.run(fields);
    if (wasSaved) setLastSavedSession(fields);
    return wasSaved;
  }

  return { ...form, sampleName, notes, total, lastSavedSession, setScore, saveSession };
}

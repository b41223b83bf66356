import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDialogs } from '../context/dialogs';
import { createId } from '../storage/createId';
import { useCollection } from './useCollection';
import { useSaveAction } from './useSaveAction';
import { useToolInputs } from './useToolInputs';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function areInputsEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * The state of a tool whose inputs are saved as a record of `model`.
 * - Without `record`, the inputs are a draft that is remembered under `draft.toolId`. With
 *   `draft.isSingleUse`, a save clears it, and leaving asks first and clears it.
 * - With `record`, the inputs start as `createInputs(record)`, leaving with changes asks first, and
 *   the draft is untouched.
 * A successful save goes back if `shouldCloseOnSave`.
 */
export function useRecordForm({
  model,
  record,
  createInputs,
  draft,
  shouldCloseOnSave = Boolean(record),
}) {
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const collection = useCollection(model);
  const [draftInputs, setDraftInputs, resetDraft] = useToolInputs(draft.toolId, draft);
  const [recordInputs, setRecordInputs] = useState(() => (record ? createInputs(record) : null));
  const [savedInputs, setSavedInputs] = useState(recordInputs);

  const [inputs, setInputs] = record
    ? [recordInputs, setRecordInputs]
    : [draftInputs, setDraftInputs];
  const isSaved = areInputsEqual(inputs, savedInputs);
  const isSingleUseDraft = !record && Boolean(draft.isSingleUse);
  const wouldLoseChanges = record
    ? !isSaved
    : isSingleUseDraft && !areInputsEqual(inputs, draft.defaultInputs);
  const allowRemoval = useUnsavedChangesGuard(
    wouldLoseChanges,
    isSingleUseDraft ? resetDraft : undefined
  );

  const saveAction = useSaveAction(async (fields) => {
    await collection.saveRecord({ id: record?.id ?? createId(), ...fields });
    setSavedInputs(isSingleUseDraft ? draft.defaultInputs : inputs);
    if (isSingleUseDraft) resetDraft();
    if (!shouldCloseOnSave) return;
    showToast('Saved');
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  });

  return { inputs, setInputs, isSaved, saveAction };
}

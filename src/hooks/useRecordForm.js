import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDialogs } from '../context/dialogs';
import { areInputsEqual } from '../domain/forms/areInputsEqual';
import { createId } from '../storage/createId';
import { useCollection, useModelData } from './useCollection';
import { useAsyncAction } from './useAsyncAction';
import { useToolInputs } from './useToolInputs';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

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
  const records = useModelData(model);
  const [draftInputs, setDraftInputs, resetDraft] = useToolInputs(draft.toolId, draft);
  const [recordInputs, setRecordInputs] = useState(() => (record ? createInputs(record) : null));
  const [lastSave, setLastSave] = useState({ id: record?.id, inputs: recordInputs });

  const [inputs, setInputs] = record
    ? [recordInputs, setRecordInputs]
    : [draftInputs, setDraftInputs];
  // The saved record can be deleted from its list while this form stays open beneath it.
  const isSaved =
    areInputsEqual(inputs, lastSave.inputs) && records.some(({ id }) => id === lastSave.id);
  const isSingleUseDraft = !record && Boolean(draft.isSingleUse);
  const wouldLoseChanges = record
    ? !isSaved
    : isSingleUseDraft && !areInputsEqual(inputs, draft.defaultInputs);
  const allowRemoval = useUnsavedChangesGuard(
    wouldLoseChanges,
    isSingleUseDraft ? resetDraft : undefined
  );

  const saveAction = useAsyncAction(async (fields) => {
    const nextRecord = { id: record?.id ?? createId(), ...fields };
    await collection.saveRecord(nextRecord);
    setLastSave({ id: nextRecord.id, inputs: isSingleUseDraft ? draft.defaultInputs : inputs });
    if (isSingleUseDraft) resetDraft();
    if (!shouldCloseOnSave) return;
    showToast('Saved');
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  });

  return { inputs, setInputs, isSaved, saveAction };
}

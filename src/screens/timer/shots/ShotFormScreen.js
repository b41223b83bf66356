import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { NumberField } from '../../../components/NumberField';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextField } from '../../../components/TextField';
import { useTimerStore } from '../../../context/timer';
import { TASTE_LABELS } from '../../../domain/shots/suggestChange';
import { resetTimer } from '../../../domain/timer/timer';
import { useCollection } from '../../../hooks/useCollection';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { createId } from '../../../storage/createId';
import { shotRecordModel } from '../../../storage/models/shotRecord';
import { TASTE_ICONS } from './shotRow';
import { ShotTimeCard } from './ShotTimeCard';
import { useShotForm } from './useShotForm';

const TASTE_OPTIONS = Object.entries(TASTE_LABELS).map(([value, label]) => ({
  value,
  label,
  icon: TASTE_ICONS[value],
}));

/** `params` holds the `recipe` and `seconds` of the shot that was just stopped. */
export function ShotFormScreen({ navigation, params: { recipe, seconds } }) {
  const collection = useCollection(shotRecordModel);
  const timerStore = useTimerStore();
  // One id for the form, so that a double tap saves one record.
  const [id] = useState(createId);
  const form = useShotForm(recipe, collection.getData().at(-1)?.grindSetting ?? '');
  const allowRemoval = useUnsavedChangesGuard(form.isDirty);

  const saveAction = useAsyncAction(async () => {
    const shot = { id, seconds, ...form.values, createdAt: new Date().toISOString() };
    await collection.saveRecord(shot);
    timerStore.dispatch(resetTimer);
    allowRemoval();
    navigation.replace('Shot', { shotId: id });
  });

  return (
    <Screen
      title="Log this shot"
      footer={
        <>
          <SaveErrorNotice action={saveAction} />
          <Button
            label="Save shot"
            disabled={form.values === null}
            isLoading={saveAction.isPending}
            onPress={() => saveAction.run()}
          />
        </>
      }
    >
      <ShotTimeCard seconds={seconds} />
      <SectionHeader title="How does it taste?" detail="Pick one" />
      <ChipGroup label="Taste" options={TASTE_OPTIONS} {...form.tasteProps} />
      <SectionHeader title="What did you pull?" />
      <NumberField {...form.doseProps} />
      <NumberField {...form.yieldProps} />
      <TextField
        label="Grind setting"
        placeholder="Optional, as on your grinder"
        returnKeyType="done"
        {...form.grindSettingProps}
      />
    </Screen>
  );
}

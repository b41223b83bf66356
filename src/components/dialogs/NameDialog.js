import { useState } from 'react';
import { Keyboard } from 'react-native';

import { readName } from '../../domain/text/readText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { TextField } from '../TextField';
import { DialogFrame } from './DialogFrame';

export function NameDialog({ title, label, initialName = '', onSave, onClose }) {
  const [text, setText] = useState(initialName);
  const name = readName(text);
  const canSave = name.value !== null;
  const dismissDialog = () => onClose(null);
  const saveAction = useAsyncAction(async () => {
    await onSave(name.value);
    onClose(true);
  });

  return (
    <DialogFrame
      title={title}
      onDismiss={dismissDialog}
      // People tap outside a field to close the keyboard, which must not discard what they typed.
      onBackdropPress={text === initialName ? dismissDialog : Keyboard.dismiss}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        errorMessage={text === '' ? null : name.errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => canSave && saveAction.run()}
      />
      <SaveErrorNotice action={saveAction} />
      <Button
        label="Save"
        disabled={!canSave}
        isLoading={saveAction.isPending}
        onPress={() => saveAction.run()}
      />
      <Button label="Cancel" variant="secondary" onPress={dismissDialog} />
    </DialogFrame>
  );
}

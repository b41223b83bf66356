import { Button } from '../Button';
import { DialogFrame } from './DialogFrame';

export function ChoiceDialog({ title, message, options, cancelLabel = 'Cancel', onClose }) {
  const dismissDialog = () => onClose(null);

  return (
    <DialogFrame title={title} message={message} onDismiss={dismissDialog}>
      {options.map(({ value, label, icon, variant }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={variant}
          onPress={() => onClose(value)}
        />
      ))}
      <Button label={cancelLabel} variant="secondary" onPress={dismissDialog} />
    </DialogFrame>
  );
}

import { Button } from './Button';

/** The save button of a `useRecordForm` result. It reads "Saved" until the inputs change. */
export function SaveRecordButton({ form, label = 'Save', isValid, ...props }) {
  return (
    <Button
      label={form.isSaved ? 'Saved' : label}
      icon={form.isSaved ? 'checkmark' : undefined}
      disabled={form.isSaved || !isValid}
      isLoading={form.saveAction.isPending}
      {...props}
    />
  );
}

import { Notice } from './Notice';

/**
 * Shows the error of a `useAsyncAction` result. The button that failed is its retry; a save that no
 * button started needs `retryLabel`, which adds one.
 */
export function SaveErrorNotice({ action, retryLabel }) {
  if (!action.errorMessage) return null;
  return (
    <Notice
      tone="danger"
      message={action.errorMessage}
      actionLabel={retryLabel}
      onAction={action.retry}
    />
  );
}

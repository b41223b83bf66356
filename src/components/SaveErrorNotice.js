import { Notice } from './Notice';

/** Shows the error of a `useSaveAction` result. The button that failed is its retry. */
export function SaveErrorNotice({ action }) {
  return action.errorMessage ? <Notice tone="danger" message={action.errorMessage} /> : null;
}

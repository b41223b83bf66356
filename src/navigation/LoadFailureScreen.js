import { DemitasseDrawing } from '../components/drawings/DemitasseDrawing';
import { SpillDrawing } from '../components/drawings/SpillDrawing';
import { MessageScreen } from '../components/screen/MessageScreen';
import { getLoadErrorMessage } from '../storage/errorMessages';

/** Explains why `model` did not load. Only the `status` 'readFailed' offers `onRetry`. */
export function LoadFailureScreen({ model, status, onRetry }) {
  const canRetry = status === 'readFailed';
  return (
    <MessageScreen
      drawing={canRetry ? <SpillDrawing /> : <DemitasseDrawing />}
      title={canRetry ? "That didn't load" : 'Time for an update'}
      message={getLoadErrorMessage(model, status)}
      actionLabel={canRetry ? 'Try again' : null}
      onAction={onRetry}
    />
  );
}

import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { useRecord } from '../../hooks/useRecord';
import { cuppingSessionModel } from '../../storage/models/cuppingSession';
import { CuppingForm } from './CuppingForm';

/** `params.sessionId` edits a saved session. With `params.isForReview`, a save goes back. */
export function CuppingScreen({ params }) {
  const session = useRecord(cuppingSessionModel, params.sessionId);
  if (params.sessionId && !session) return <NotFoundScreen />;
  return (
    <CuppingForm session={session} shouldCloseOnSave={Boolean(session || params.isForReview)} />
  );
}

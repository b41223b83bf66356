import { useModelData } from '../../hooks/useCollection';
import { cuppingSessionModel } from '../../storage/models/cuppingSession';

/** Returns the session that has `sessionId`, or undefined if there is none or it was deleted. */
export function useCuppingSession(sessionId) {
  return useModelData(cuppingSessionModel).find(({ id }) => id === sessionId);
}

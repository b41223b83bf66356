import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PageList } from '../../../components/screen/PageList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCollection, useModelData } from '../../../hooks/useCollection';
import { cuppingSessionModel } from '../../../storage/models/cuppingSession';
import { CuppingSessionRow } from '../CuppingSessionRow';
import { ModalScreen } from '../ModalScreen';
import { useCuppingSession } from '../useCuppingSession';

export function CuppingField({ sessionId, onChange }) {
  const navigation = useNavigation();
  const collection = useCollection(cuppingSessionModel);
  const sessions = useModelData(cuppingSessionModel);
  const linkedSession = useCuppingSession(sessionId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** Opens the cupping form. On return, links the session that was saved there, if any. */
  function startSession() {
    const knownIds = new Set(sessions.map(({ id }) => id));
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const newSession = collection.getData().find(({ id }) => !knownIds.has(id));
      if (newSession) onChange(newSession.id);
    });
    navigation.navigate('Cupping', { isForReview: true });
  }

  function selectSession(session) {
    setIsPickerOpen(false);
    onChange(session.id);
  }

  return (
    <>
      <SectionHeader title="Cupping scores" detail="Optional" />
      {linkedSession ? (
        <CuppingSessionRow
          session={linkedSession}
          action={
            <IconButton
              icon="close"
              variant="plain"
              label="Remove cupping scores"
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListCard>
          <ListRow icon="flower-outline" title="Cup this coffee" onPress={startSession} />
          {sessions.length > 0 && (
            <ListRow
              icon="time-outline"
              title="Choose a past session"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </ListCard>
      )}
      {isPickerOpen && (
        <ModalScreen title="Past sessions" onClose={() => setIsPickerOpen(false)}>
          <PageList
            data={[...sessions].reverse()}
            renderItem={({ item: session }) => (
              <CuppingSessionRow session={session} onPress={() => selectSession(session)} />
            )}
          />
        </ModalScreen>
      )}
    </>
  );
}

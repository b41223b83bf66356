import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { Screen } from '../../components/screen/Screen';
import { useDialogs } from '../../context/dialogs';
import { useServices } from '../../context/services';
import { hasWindowStartPassed } from '../../domain/exam/examForm';
import { createExamSummary } from '../../domain/exam/examMessage';
import { useCollection } from '../../hooks/useCollection';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useNowMs } from '../../hooks/useNowMs';
import { useRecord } from '../../hooks/useRecord';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { examRequestModel } from '../../storage/models/examRequest';
import { EmailPreview } from './EmailPreview';
import { getDeletePrompt } from './requestDisplay';
import { RequestStatusCard } from './RequestStatusCard';
import { useSendRequest } from './useSendRequest';

/** Returns 'sent', or for a draft 'outdated', 'noMailApp' or 'ready'. */
function getRequestState(request, isMailAvailable, nowMs) {
  if (request.status === 'sent') return 'sent';
  if (hasWindowStartPassed(request, nowMs)) return 'outdated';
  return isMailAvailable ? 'ready' : 'noMailApp';
}

export function ExamRequestScreen({ navigation, params: { requestId } }) {
  const { clipboard, mail } = useServices();
  const { showToast } = useDialogs();
  const collection = useCollection(examRequestModel);
  const request = useRecord(examRequestModel, requestId);
  const deleteAfterConfirming = useConfirmedDelete();
  const sendAction = useAsyncAction(useSendRequest());
  const nowMs = useNowMs();
  const [isMailAvailable, setIsMailAvailable] = useState(true);

  // `nowMs` changes on return to the foreground, when the user may have set up a mail account.
  useEffect(() => {
    mail.getIsAvailable().then(setIsMailAvailable);
  }, [mail, nowMs]);

  if (!request) return <NotFoundScreen />;
  const state = getRequestState(request, isMailAvailable, nowMs);
  const summary = createExamSummary(request);

  async function copySummary() {
    const wasCopied = await clipboard.copyText(summary).catch(() => false);
    showToast(wasCopied ? 'Copied' : "We couldn't copy that. Select the text instead.");
  }

  async function deleteRequest() {
    const onDelete = () => collection.deleteRecord(requestId);
    if (await deleteAfterConfirming({ ...getDeletePrompt(request), onDelete })) navigation.goBack();
  }

  const getVariant = (primaryState) => (state === primaryState ? 'primary' : 'secondary');

  return (
    <Screen
      title="Exam request"
      action={<IconButton icon="trash-outline" label="Delete request" onPress={deleteRequest} />}
      footer={
        <ButtonRow>
          {state !== 'sent' && (
            <Button
              label="Edit"
              variant={getVariant('outdated')}
              onPress={() => navigation.navigate('Exam', { requestId })}
            />
          )}
          {state !== 'outdated' && (
            <Button label="Copy" variant={getVariant('noMailApp')} onPress={copySummary} />
          )}
          {state === 'ready' && (
            <Button
              label="Send"
              icon="mail-outline"
              isLoading={sendAction.isPending}
              onPress={() => sendAction.run(request)}
            />
          )}
          {state === 'sent' && <Button label="Done" onPress={() => navigation.goBack()} />}
        </ButtonRow>
      }
    >
      <RequestStatusCard request={request} state={state} />
      <EmailPreview request={request} />
    </Screen>
  );
}

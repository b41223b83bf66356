import { useState } from 'react';

import { Button } from '../../components/Button';
import { IntroCard } from '../../components/IntroCard';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { Screen } from '../../components/screen/Screen';
import { toLocalDate } from '../../domain/dates/localDate';
import {
  createDefaultInputs,
  createInputsFromRequest,
  readExamInputs,
} from '../../domain/exam/examForm';
import { areInputsEqual } from '../../domain/forms/areInputsEqual';
import { useCollection, useModelData } from '../../hooks/useCollection';
import { useNowMs } from '../../hooks/useNowMs';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmitValidation } from '../../hooks/useSubmitValidation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createId } from '../../storage/createId';
import { certificateModel } from '../../storage/models/certificate';
import { examRequestModel } from '../../storage/models/examRequest';
import { ExamFields } from './ExamFields';
import { useSendRequest } from './useSendRequest';

function ExamForm({ navigation, params }) {
  const collection = useCollection(examRequestModel);
  const requests = useModelData(examRequestModel);
  const certificate = useModelData(certificateModel);
  const sendRequest = useSendRequest();
  const nowMs = useNowMs();

  const draft = requests.find(({ id, status }) => id === params.requestId && status === 'draft');
  const [requestId] = useState(() => draft?.id ?? createId());
  const [initialInputs] = useState(() =>
    draft ? createInputsFromRequest(draft) : createDefaultInputs(certificate?.fullName ?? '', nowMs)
  );
  const [inputs, setInputs] = useState(initialInputs);
  const form = readExamInputs(inputs, nowMs);
  const { scrollRef, validateForm, visibleErrors, summaryMessage } = useSubmitValidation(form);
  const allowRemoval = useUnsavedChangesGuard(!areInputsEqual(inputs, initialInputs));

  const sendAction = useAsyncAction(async () => {
    const request = {
      id: requestId,
      ...form.values,
      status: 'draft',
      at: new Date().toISOString(),
    };
    await collection.saveRecord(request);
    allowRemoval();
    await sendRequest(request);
    if (draft) navigation.goBack();
    else navigation.replace('ExamRequest', { requestId });
  });

  return (
    <Screen
      title="Request an exam"
      scrollRef={scrollRef}
      footer={
        <>
          {summaryMessage && <Notice tone="danger" message={summaryMessage} />}
          <SaveErrorNotice action={sendAction} />
          <Button
            label="Send request"
            icon="mail-outline"
            isLoading={sendAction.isPending}
            onPress={() => validateForm() && sendAction.run()}
          />
        </>
      }
    >
      <IntroCard
        icon="school-outline"
        title="Show your skills"
        text="Ask for a proctored exam by email, and the provider confirms it with you directly. Demitasse takes no payment for exams."
      />
      <ExamFields
        inputs={inputs}
        errorMessages={visibleErrors}
        today={toLocalDate(nowMs)}
        onChange={setInputs}
        // The dates are the last fields, so an inline calendar opens below the fold.
        onPickerLayout={() => scrollRef.current?.scrollToEnd()}
      />
    </Screen>
  );
}

/** The form for a new request, or for the draft `params.requestId`. */
export function ExamScreen({ navigation, params }) {
  const requests = useModelData(examRequestModel);
  const isUnknown = params.requestId && !requests.some(({ id }) => id === params.requestId);
  return isUnknown ? <NotFoundScreen /> : <ExamForm navigation={navigation} params={params} />;
}

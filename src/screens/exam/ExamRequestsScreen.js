import { IconButton } from '../../components/IconButton';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { formatShortDate } from '../../domain/dates/formatDate';
import { hasWindowStartPassed } from '../../domain/exam/examForm';
import { formatWindow } from '../../domain/exam/examMessage';
import { formatCount } from '../../domain/text/formatCount';
import { useNowMs } from '../../hooks/useNowMs';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { examRequestModel } from '../../storage/models/examRequest';
import { getDeletePrompt, STATUS_DISPLAY } from './requestDisplay';
import { ScoreSheetDrawing } from './ScoreSheetDrawing';
import { useSendRequest } from './useSendRequest';

function getSummary(requests) {
  return {
    overline: formatCount(requests.length, 'request'),
    title: 'Your exams',
    text: 'The provider confirms with you directly.',
  };
}

export function ExamRequestsScreen({ navigation }) {
  const sendRequest = useSendRequest();
  const nowMs = useNowMs();
  const openForm = () => navigation.navigate('Exam');
  const openRequest = ({ id }) => navigation.navigate('ExamRequest', { requestId: id });

  // If the composer cannot open, the request's own screen says why and what to do.
  const retryAction = useAsyncAction(async (request) => {
    const wasOpened = !hasWindowStartPassed(request, nowMs) && (await sendRequest(request));
    if (!wasOpened) openRequest(request);
  });

  function getRowProps(request) {
    const { label, icon } = STATUS_DISPLAY[request.status];
    return {
      icon,
      title: request.city,
      subtitle: `${label} · ${formatWindow(request, formatShortDate)}`,
      onPress: () => openRequest(request),
      action: request.status === 'draft' && (
        <IconButton
          icon="paper-plane-outline"
          variant="primary"
          label={`Send request for ${request.city}`}
          onPress={() => retryAction.run(request)}
        />
      ),
    };
  }

  return (
    <Screen
      title="Exam requests"
      action={<IconButton icon="add" label="New request" onPress={openForm} />}
      isScrollable={false}
    >
      <RecordList
        model={examRequestModel}
        emptyState={{
          drawing: <ScoreSheetDrawing />,
          title: 'No requests yet',
          message: 'When you feel ready, ask for a proctored exam with a trainer.',
          actionLabel: 'Request an exam',
          onAction: openForm,
        }}
        getSummary={getSummary}
        getRowProps={getRowProps}
        getDeletePrompt={getDeletePrompt}
      />
    </Screen>
  );
}

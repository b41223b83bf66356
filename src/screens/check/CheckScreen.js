import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { MessageScreen } from '../../components/screen/MessageScreen';
import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { useServices } from '../../context/services';
import { getQuestion } from '../../curriculum/questions';
import { answerQuestion } from '../../domain/learning/check';
import { formatCount } from '../../domain/text/formatCount';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BookDrawing } from './BookDrawing';
import { QuestionPage } from './QuestionPage';
import { useCheck } from './useCheck';

const TITLE = 'Knowledge check';

function CheckPages({ moduleId, navigation }) {
  const { haptics } = useServices();
  const { draft, setDraft, isDraftStored, submitCheck } = useCheck(moduleId);
  const submitAction = useAsyncAction(async () => {
    const attempt = await submitCheck();
    haptics.playNotification(attempt.passed ? 'success' : 'warning');
    navigation.replace('CheckResult', { attemptId: attempt.id });
  });

  const { pageIndex, items } = draft;
  const { questionId, optionOrder, answer } = items[pageIndex];
  const isLastPage = pageIndex === items.length - 1;
  const goToPage = (index) => setDraft({ ...draft, pageIndex: index });

  const footer = (
    <>
      <SaveErrorNotice action={submitAction} />
      <ButtonRow>
        <Button
          label="Back"
          variant="secondary"
          disabled={pageIndex === 0}
          onPress={() => goToPage(pageIndex - 1)}
        />
        <Button
          label={isLastPage ? 'Submit' : 'Next'}
          disabled={answer === null}
          isLoading={submitAction.isPending}
          onPress={() => (isLastPage ? submitAction.run() : goToPage(pageIndex + 1))}
        />
      </ButtonRow>
    </>
  );

  return (
    <QuestionPage
      title={TITLE}
      pageIndex={pageIndex}
      pageCount={items.length}
      question={getQuestion(questionId)}
      optionOrder={optionOrder}
      answer={answer}
      onAnswer={(optionIndex) => setDraft(answerQuestion(draft, optionIndex))}
      footer={footer}
    >
      {!isDraftStored && (
        <Notice message="We couldn't save your place. If you leave now, this check starts over." />
      )}
    </QuestionPage>
  );
}

export function CheckScreen({ navigation, params: { moduleId } }) {
  const { moduleSummaries } = useCourseProgress();
  const summary = moduleSummaries.find(({ module }) => module.id === moduleId);
  if (!summary) return <NotFoundScreen />;
  if (summary.unopenedCount === 0)
    return <CheckPages moduleId={moduleId} navigation={navigation} />;

  return (
    <MessageScreen
      barTitle={TITLE}
      drawing={<BookDrawing />}
      title="Lessons come first"
      message={`Open ${formatCount(summary.unopenedCount, 'more lesson')} in ${summary.module.title} to take the check.`}
      actionLabel="See the lessons"
      onAction={() => navigation.popTo('Module', { moduleId })}
    />
  );
}

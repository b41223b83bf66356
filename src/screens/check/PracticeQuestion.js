import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useServices } from '../../context/services';
import { getQuestion } from '../../curriculum/questions';
import { shuffleOptions } from '../../domain/learning/check';
import { getNextIntervalDays, recordPracticeAnswer } from '../../domain/learning/practice';
import { bindUnits } from '../../domain/text/bindUnits';
import { useCollection } from '../../hooks/useCollection';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { practiceItemModel } from '../../storage/models/practiceItem';
import { LessonLink } from './LessonLink';
import { QuestionPage } from './QuestionPage';

function getVerdictText(item, isCorrect) {
  if (!isCorrect) return 'Not quite. This one stays on your list.';
  const dayCount = getNextIntervalDays(item);
  if (dayCount === null) return "Right. You've learned this one for good.";
  return `Right. You'll see it again ${dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`}.`;
}

export function PracticeQuestion({ title, item, pageIndex, pageCount, onNext }) {
  const { haptics } = useServices();
  const collection = useCollection(practiceItemModel);
  const question = getQuestion(item.questionId);
  const [optionOrder] = useState(() => shuffleOptions(question, Math.random));
  const [answer, setAnswer] = useState(null);
  const isAnswered = answer !== null;
  const isCorrect = answer === question.correctIndex;
  const saveAction = useAsyncAction((wasCorrect) =>
    collection.update((items) => recordPracticeAnswer(items, question.id, wasCorrect, Date.now()))
  );

  function handleAnswer(optionIndex) {
    const wasCorrect = optionIndex === question.correctIndex;
    setAnswer(optionIndex);
    saveAction.run(wasCorrect);
    haptics.playNotification(wasCorrect ? 'success' : 'warning');
    AccessibilityInfo.announceForAccessibility(
      `${getVerdictText(item, wasCorrect)} ${question.explanation}`
    );
  }

  const footer = (
    <>
      <SaveErrorNotice action={saveAction} retryLabel="Try again" />
      <Button
        label={pageIndex === pageCount - 1 ? 'Finish' : 'Next'}
        disabled={!isAnswered}
        onPress={() => onNext(isCorrect)}
      />
    </>
  );

  return (
    <QuestionPage
      title={title}
      pageIndex={pageIndex}
      pageCount={pageCount}
      question={question}
      optionOrder={optionOrder}
      answer={answer}
      isRevealed={isAnswered}
      onAnswer={handleAnswer}
      footer={footer}
    >
      {isAnswered && (
        <Card>
          <AppText variant="bodyStrong" color={isCorrect ? 'success' : 'danger'}>
            {getVerdictText(item, isCorrect)}
          </AppText>
          <AppText variant="small">{bindUnits(question.explanation)}</AppText>
          <LessonLink lessonId={question.lessonId} />
        </Card>
      )}
    </QuestionPage>
  );
}

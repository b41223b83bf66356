import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { ScoreCard } from '../../components/ScoreCard';
import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getQuestion } from '../../curriculum/questions';
import { getMisses, PASS_SCORE } from '../../domain/learning/check';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { MissCard } from './MissCard';

function describeResult(attempt, { moduleSummaries, passedCount, isComplete }) {
  if (attempt.passed) {
    const progressText = `${passedCount} of ${moduleSummaries.length} on the way to your certificate`;
    return {
      title: 'Module passed',
      message: isComplete ? 'Every module passed. Your certificate is ready.' : progressText,
    };
  }
  const hasEarlierPass = moduleSummaries.some(
    ({ module, isPassed }) => module.id === attempt.moduleId && isPassed
  );
  if (hasEarlierPass) return { title: 'Not this time', message: 'Your earlier pass still counts.' };
  return {
    title: 'Not passed yet',
    message: `${PASS_SCORE}% passes. Retake it as often as you like.`,
  };
}

function NextStepButton({ moduleSummaries, navigation }) {
  const nextModule = moduleSummaries.find((summary) => !summary.isPassed)?.module;

  function openFromLearn(...destination) {
    navigation.popToTop();
    navigation.navigate(...destination);
  }

  if (!nextModule)
    return <Button label="Get your certificate" onPress={() => openFromLearn('Certificate')} />;
  return (
    <Button
      label="Next module"
      onPress={() => openFromLearn('Module', { moduleId: nextModule.id })}
    />
  );
}

export function ResultScreen({ navigation, params }) {
  const progress = useCourseProgress();
  const attempt = progress.attempts.find(({ id }) => id === params.attemptId);
  if (!attempt) return <NotFoundScreen />;

  const misses = getMisses(attempt, getQuestion);
  const questionCount = attempt.questionIds.length;
  const correctCount = Math.round((attempt.score * questionCount) / 100);

  const footer = (
    <ButtonRow>
      <Button
        label="Retake"
        variant={attempt.passed ? 'secondary' : 'primary'}
        onPress={() => navigation.replace('Check', { moduleId: attempt.moduleId })}
      />
      {attempt.passed && (
        <NextStepButton moduleSummaries={progress.moduleSummaries} navigation={navigation} />
      )}
    </ButtonRow>
  );

  return (
    <Screen title="Your result" backIcon="close" footer={footer}>
      <ScoreCard
        score={attempt.score}
        suffix="%"
        detail={`${correctCount} of ${questionCount}`}
        isSuccess={attempt.passed}
        {...describeResult(attempt, progress)}
      />
      {misses.length === 0 ? (
        <Notice tone="success" message="Every answer right. Nothing to look at again." />
      ) : (
        <SectionHeader title={`${misses.length === 1 ? 'One' : misses.length} to look at again`} />
      )}
      {misses.map((miss) => (
        <MissCard key={miss.question.id} {...miss} />
      ))}
    </Screen>
  );
}

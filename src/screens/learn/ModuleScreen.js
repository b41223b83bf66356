import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Cover } from '../../components/screen/Cover';
import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { Screen } from '../../components/screen/Screen';
import { SPACING } from '../../constants/theme';
import { getLesson } from '../../curriculum/outline';
import { CHECK_LENGTH, PASS_SCORE } from '../../domain/learning/check';
import { formatCount } from '../../domain/text/formatCount';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { LessonRow } from './LessonRow';

function getCheckStatusText({ unopenedCount, bestScore, isPassed }) {
  if (unopenedCount > 0)
    return `Open ${formatCount(unopenedCount, 'more lesson')} to take the check`;
  if (isPassed) return `Passed with ${bestScore}%. Retake it any time.`;
  if (bestScore !== null) return `Your best is ${bestScore}%. ${PASS_SCORE}% passes.`;
  return `${CHECK_LENGTH} questions from the basics. ${PASS_SCORE}% passes.`;
}

export function ModuleScreen({ navigation, params }) {
  const { moduleSummaries, records } = useCourseProgress();
  const summary = moduleSummaries.find(({ module }) => module.id === params.moduleId);
  if (!summary) return <NotFoundScreen />;

  const { module, doneCount, unopenedCount } = summary;
  const footer = (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {getCheckStatusText(summary)}
      </AppText>
      <Button
        label="Knowledge check"
        icon="ribbon-outline"
        disabled={unopenedCount > 0}
        onPress={() => navigation.navigate('Check', { moduleId: module.id })}
      />
    </>
  );

  return (
    <Screen
      cover={
        <Cover
          photoId={module.coverPhotoId}
          overline={`Module ${module.order}`}
          title={module.title}
        />
      }
      footer={footer}
    >
      <Row gap={SPACING.md}>
        <ProgressBar fraction={doneCount / module.lessonIds.length} style={styles.progressBar} />
        <AppText
          variant="caption"
          color="textMuted"
        >{`${doneCount} of ${module.lessonIds.length} done`}</AppText>
      </Row>
      <ListCard>
        {module.lessonIds.map((lessonId, index) => (
          <LessonRow
            key={lessonId}
            lesson={getLesson(lessonId)}
            number={index + 1}
            record={records.find((record) => record.lessonId === lessonId)}
            onPress={() => navigation.navigate('Lesson', { lessonId })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
});

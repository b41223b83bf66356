import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { IconBadge } from '../../components/IconBadge';
import { ProgressRing } from '../../components/ProgressRing';
import { SPACING } from '../../constants/theme';
import { getLesson, getModule, LESSONS } from '../../curriculum/outline';
import { bindUnits } from '../../domain/text/bindUnits';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useIsLargeText } from '../../hooks/useIsLargeText';

function describeStep({ type, lessonId, moduleId }) {
  if (type === 'certificate') {
    return {
      overline: 'Course complete',
      title: 'Your certificate',
      detail: 'Share it or print it',
      destination: ['Certificate'],
    };
  }
  if (type === 'check') {
    return {
      overline: 'Up next',
      title: 'Knowledge check',
      detail: getModule(moduleId).title,
      destination: ['Check', { moduleId }],
    };
  }
  const lesson = getLesson(lessonId);
  return {
    overline: 'Continue',
    title: lesson.title,
    detail: `${getModule(lesson.moduleId).title} · ${lesson.minutes} min`,
    destination: ['Lesson', { lessonId }],
  };
}

export function ContinueCard({ step, doneCount }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const progress = useAnimatedFraction(doneCount / LESSONS.length);
  const { overline, title, detail, destination } = describeStep(step);

  return (
    <HeroCard
      aria-label={`${overline}: ${title}, ${detail}. ${doneCount} of ${LESSONS.length} lessons done`}
      onPress={() => navigation.navigate(...destination)}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <ProgressRing progress={progress} size={isLargeText ? 136 : 80} strokeWidth={7}>
        <AppText variant="number">{doneCount}</AppText>
        <AppText variant="caption" color="textMuted">{`of ${LESSONS.length}`}</AppText>
      </ProgressRing>
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {bindUnits(detail)}
        </AppText>
      </View>
      <IconBadge name="arrow-forward" size={40} color="onPrimary" background="primary" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  fill: { flex: 1 },
});

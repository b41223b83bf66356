import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Photo } from '../../components/Photo';
import { RADIUS, SPACING } from '../../constants/theme';
import { getModule, getPhoto } from '../../curriculum/outline';
import { formatPhotoCredit } from '../../domain/learning/photoCredit';

export function LessonIntro({ lesson }) {
  const module = getModule(lesson.moduleId);
  const lessonNumber = module.lessonIds.indexOf(lesson.id) + 1;
  const credits = lesson.photoIds.map((photoId) => formatPhotoCredit(getPhoto(photoId)));

  return (
    <View style={styles.intro}>
      {lesson.photoIds.map((photoId) => (
        <Photo key={photoId} photoId={photoId} isDescribed style={styles.photo} />
      ))}
      <AppText variant="caption" color="textMuted">
        {`${lesson.photoCaption} Photo: ${credits.join('; ')}.`}
      </AppText>
      <AppText variant="overline" color="accent" style={styles.overline}>
        {`${module.title} · Lesson ${lessonNumber} · ${lesson.minutes} min`}
      </AppText>
      <AppText variant="heading">{lesson.summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, marginBottom: SPACING.xs },
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  overline: { marginTop: SPACING.sm },
});

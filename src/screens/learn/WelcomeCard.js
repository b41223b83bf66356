import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { PhotoBackdrop } from '../../components/PhotoBackdrop';
import { SPACING } from '../../constants/theme';
import { LESSONS, MODULES } from '../../curriculum/outline';

const [FIRST_MODULE] = MODULES;
const [FIRST_LESSON] = LESSONS;

export function WelcomeCard() {
  const navigation = useNavigation();
  return (
    <HeroCard style={styles.card}>
      <PhotoBackdrop photoId="misty-highlands" />
      <AppText
        variant="overline"
        color="primary"
      >{`Your first lesson · ${FIRST_LESSON.minutes} min`}</AppText>
      <AppText variant="title" role="heading">{`Start with ${FIRST_MODULE.title}`}</AppText>
      <AppText variant="small" color="primary">
        {FIRST_MODULE.summary}
      </AppText>
      <Button
        label="Begin"
        trailingIcon="arrow-forward"
        onPress={() => navigation.navigate('Lesson', { lessonId: FIRST_LESSON.id })}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: 72 },
  button: { marginTop: SPACING.md },
});

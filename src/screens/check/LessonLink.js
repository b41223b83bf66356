import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { getLesson } from '../../curriculum/outline';

/** The last row of a card: a link to the lesson that covers a question. */
export function LessonLink({ lessonId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = `Lesson: ${getLesson(lessonId).title}`;

  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
      style={styles.link}
    >
      <AppText variant="smallStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
      <Icon name="arrow-forward" size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
}));

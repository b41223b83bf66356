import { useNavigation } from '@react-navigation/native';

import { getLesson } from '../curriculum/outline';
import { ListRow } from './ListRow';

/** A ListCard row that opens a lesson from a tool's result. */
export function LessonLinkRow({ lessonId, subtitle = 'Read the lesson' }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="book-outline"
      title={getLesson(lessonId).title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { getLesson } from '../../curriculum/outline';

export function LessonLink({ lessonId }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="book-outline"
        title={getLesson(lessonId).title}
        subtitle="Read the lesson"
        onPress={() => navigation.navigate('Lesson', { lessonId })}
      />
    </ListCard>
  );
}

import { IconBadge } from '../../components/IconBadge';
import { LetterBadge } from '../../components/LetterBadge';
import { ListRow } from '../../components/ListRow';

function getStatusText(lesson, record) {
  if (record?.done) return 'Done';
  return record?.opened ? `Opened · ${lesson.minutes} min` : `${lesson.minutes} min`;
}

export function LessonRow({ lesson, number, record, onPress }) {
  const statusText = getStatusText(lesson, record);
  const badge = record?.done ? (
    <IconBadge name="checkmark" size={34} color="success" background="successMuted" />
  ) : (
    <LetterBadge text={number} isFilled={record?.opened} />
  );
  return (
    <ListRow
      aria-label={`${lesson.title}, ${statusText}`}
      leading={badge}
      title={lesson.title}
      subtitle={statusText}
      onPress={onPress}
    />
  );
}

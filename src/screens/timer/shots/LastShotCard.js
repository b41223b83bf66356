import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { suggestChange } from '../../../domain/shots/suggestChange';
import { useModelData } from '../../../hooks/useCollection';
import { shotRecordModel } from '../../../storage/models/shotRecord';
import { getShotRowProps } from './shotRow';

/** Repeats the change that the latest shot suggests, at the moment the next one is prepared. */
export function LastShotCard() {
  const navigation = useNavigation();
  const shot = useModelData(shotRecordModel).at(-1);
  if (!shot) return null;

  const { title, leading } = getShotRowProps(shot);
  return (
    <ListCard>
      <ListRow
        title={suggestChange(shot).title}
        subtitle={`Last shot: ${title}`}
        leading={leading}
        onPress={() => navigation.navigate('Shot', { shotId: shot.id })}
      />
    </ListCard>
  );
}

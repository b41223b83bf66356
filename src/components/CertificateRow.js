import { useNavigation } from '@react-navigation/native';

import { MODULES } from '../curriculum/outline';
import { formatCount } from '../domain/text/formatCount';
import { ListRow } from './ListRow';

export function CertificateRow({ passedCount }) {
  const navigation = useNavigation();
  const remainingCount = MODULES.length - passedCount;
  return (
    <ListRow
      icon={remainingCount === 0 ? 'ribbon' : 'ribbon-outline'}
      title="Your certificate"
      subtitle={
        remainingCount === 0
          ? 'Earned, and ready to share or print'
          : `Pass ${formatCount(remainingCount, 'more check')} to earn it`
      }
      onPress={() => navigation.navigate('Certificate')}
    />
  );
}

import { useEffect, useState } from 'react';

import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/services';
import { useOpenUrl } from '../../hooks/useOpenUrl';

function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network.getIsOnline().then(setIsOnline);
    return network.addListener(setIsOnline);
  }, [network]);

  return isOnline;
}

export function ReferenceList({ references }) {
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();

  return (
    <ListCard>
      {references.map(({ title, source, url }) => (
        <ListRow
          key={url}
          role="link"
          title={title}
          subtitle={isOnline ? source : `${source}\nAvailable when online`}
          trailing={
            <Icon
              name={isOnline ? 'open-outline' : 'cloud-offline-outline'}
              color={isOnline ? 'accent' : 'textMuted'}
            />
          }
          disabled={!isOnline}
          onPress={() => openUrl(url)}
        />
      ))}
    </ListCard>
  );
}

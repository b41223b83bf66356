import { useNavigation } from '@react-navigation/native';

import { describeSubscription } from '../../billing/messages';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useSubscription } from '../../hooks/useEntitlement';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';

const ICONS_BY_STATUS = {
  free: 'sparkles-outline',
  active: 'checkmark-circle',
  grace: 'hourglass-outline',
  lapsed: 'lock-closed-outline',
};

export function SubscriptionSection() {
  const navigation = useNavigation();
  const subscription = useSubscription();
  const { restore, isRestoring, message } = useRestorePurchases();
  const { title, detail } = describeSubscription(subscription);

  return (
    <>
      <SectionHeader title="Subscription" />
      <ListCard>
        <ListRow
          icon={ICONS_BY_STATUS[subscription.status]}
          title={title}
          subtitle={detail}
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          aria-label="Restore purchases"
          icon="refresh-outline"
          title="Restore purchases"
          subtitle={isRestoring ? 'Asking the store…' : null}
          trailing={false}
          disabled={isRestoring}
          onPress={restore}
        />
      </ListCard>
      {message ? <Notice message={message} isAnnounced /> : null}
    </>
  );
}

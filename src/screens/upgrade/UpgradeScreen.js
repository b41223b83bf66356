import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeSubscription } from '../../billing/messages';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Cover } from '../../components/screen/Cover';
import { Screen } from '../../components/screen/Screen';
import { useServices } from '../../context/services';
import { useIsPro, useSubscription } from '../../hooks/useEntitlement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { PlanOffer } from './PlanOffer';

const BENEFITS = [
  {
    icon: 'book-outline',
    title: 'Four more modules',
    subtitle: 'Latte art, brewing, roasting, operations',
  },
  {
    icon: 'flask-outline',
    title: 'Four Pro tools',
    subtitle: 'Blends, steaming, rush and the lab',
  },
  {
    icon: 'ribbon-outline',
    title: 'Your certificate',
    subtitle: 'Earned by passing all eight modules',
  },
];

function CurrentPlan({ subscription }) {
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const { title, detail } = describeSubscription(subscription);
  return (
    <>
      <ListCard>
        <ListRow icon="checkmark-circle" title={title} subtitle={detail} />
      </ListCard>
      <Button label="Manage subscription" onPress={() => openUrl(billing.manageSubscriptionUrl)} />
    </>
  );
}

export function UpgradeScreen() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const subscription = useSubscription();
  const { restore, isRestoring, message } = useRestorePurchases();

  return (
    <Screen
      cover={
        <Cover
          photoId="pouring-latte-art"
          overline="Demitasse Pro"
          title={isPro ? "You're all set" : 'Finish the craft'}
        />
      }
    >
      {subscription.status === 'lapsed' && (
        <Notice message="Your Pro access has ended. Your progress and records are kept for when you're back." />
      )}
      <View>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} style={styles.benefit} />
        ))}
      </View>
      {isPro ? <CurrentPlan subscription={subscription} /> : <PlanOffer />}
      {message ? <Notice message={message} isAnnounced /> : null}
      <Row canWrap gap={0} style={styles.links}>
        <Button
          variant="link"
          label="Restore purchases"
          isLoading={isRestoring}
          onPress={restore}
        />
        <Button variant="link" label="Terms" onPress={() => navigation.navigate('Terms')} />
        <Button variant="link" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefit: { minHeight: 0, paddingVertical: 6 },
  links: { justifyContent: 'center' },
});

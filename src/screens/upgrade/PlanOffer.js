import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getBillingErrorMessage, PLAN_LABELS } from '../../billing/messages';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/theme';
import { useDialogs } from '../../context/dialogs';
import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { getYearlySavingsPct } from '../../domain/billing/savings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { PlanOption } from './PlanOption';
import { useProducts } from './useProducts';

function PlanPicker({ products }) {
  const { entitlementStore } = useServices();
  const { showToast } = useDialogs();
  const yearlyFirstProducts = [...products].reverse();
  const [product, setProduct] = useState(yearlyFirstProducts[0]);
  const purchaseAction = useAsyncAction(async () => {
    await entitlementStore.purchase(product.plan);
    showToast('Welcome to Pro');
  }, getBillingErrorMessage);

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {yearlyFirstProducts.map((option) => (
          <PlanOption
            key={option.plan}
            product={option}
            savingsPct={option.plan === 'yearly' ? getYearlySavingsPct(products) : 0}
            isSelected={option === product}
            disabled={purchaseAction.isPending}
            onPress={() => setProduct(option)}
          />
        ))}
      </View>
      {purchaseAction.errorMessage ? (
        <Notice message={purchaseAction.errorMessage} isAnnounced />
      ) : null}
      <Button
        label={`Subscribe ${product.plan}`}
        isLoading={purchaseAction.isPending}
        onPress={() => purchaseAction.run()}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {`${product.displayPrice} a ${PLAN_LABELS[product.plan].period}, charged to your store account. Renews automatically unless you cancel there at least 24 hours before the period ends.`}
      </AppText>
    </>
  );
}

/** The plans with the store's prices. Without prices it offers a retry, and shows none. */
export function PlanOffer() {
  const { colors } = useTheme();
  const { status, products, retry } = useProducts();
  if (status === 'ready') return <PlanPicker products={products} />;

  if (status === 'loading') {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="small" color="textMuted" align="center">
          Getting prices from the store…
        </AppText>
      </Card>
    );
  }

  return (
    <>
      <Notice
        icon="cloud-offline-outline"
        message="The store isn't available right now, so we can't show prices. Check your connection and try again."
        isAnnounced
      />
      <Button label="Retry" onPress={retry} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  loading: { minHeight: 148, justifyContent: 'center' },
});

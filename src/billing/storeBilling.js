import { getNetworkStateAsync } from 'expo-network';

import { createAppStoreBilling } from './appStoreBilling';
import { BillingError } from './billing';
import { createPlayBilling } from './playBilling';

/**
 * Implements the Billing interface over modules/store-billing. `platform` is 'ios' or 'android'.
 * When `nativeModule` is null, every request rejects with the code 'unavailable'.
 */
export function createStoreBilling({ nativeModule, platform, getNowMs }) {
  const createPlatformBilling = platform === 'ios' ? createAppStoreBilling : createPlayBilling;
  const store = createPlatformBilling({ nativeModule, getNowMs });

  async function runRequest(sendRequest) {
    if (!nativeModule) throw new BillingError('unavailable', 'Module StoreBilling is not linked');
    try {
      await assertOnline();
      return await sendRequest();
    } catch (error) {
      if (error instanceof BillingError) throw error;
      throw new BillingError('unavailable', `Store request failed: ${error.message}`, {
        cause: error,
      });
    }
  }

  async function getProducts() {
    const products = await store.getProducts();
    if (products.length === 0) throw new BillingError('unavailable', 'The store lists no plan');
    return products;
  }

  return {
    getProducts: () => runRequest(getProducts),
    purchase: (plan) => runRequest(() => store.purchase(plan)),
    restore: () => runRequest(store.restore),
    getEntitlement: () => runRequest(store.getEntitlement),
    addChangeListener: (listener) => (nativeModule ? store.addChangeListener(listener) : () => {}),
    manageSubscriptionUrl: store.manageSubscriptionUrl,
  };
}

// Offline, both stores answer from a local cache and report no error. That cache can omit a
// subscription whose renewal it has not received, which would end the offline grace period early.
async function assertOnline() {
  const { isInternetReachable } = await getNetworkStateAsync();
  if (isInternetReachable === false) throw new BillingError('unavailable', 'The device is offline');
}

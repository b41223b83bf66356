import { createStore } from 'zustand/vanilla';

import { applyStoreResult } from '../domain/billing/entitlement';
import { withTimeout } from './withTimeout';

/** Keeps the last known entitlement in `store` and in the `cache` collection. */
export function createEntitlementStore({ billing, cache }) {
  const store = createStore(() => ({ entitlement: null }));
  let activePurchase = null;
  // Counts purchases and restores, so that a refresh which began before one can be discarded.
  let transactionCount = 0;

  async function saveResult(result) {
    const entitlement = applyStoreResult(store.getState().entitlement, result, Date.now());
    store.setState({ entitlement });
    // Access does not depend on this write, and the next refresh repeats it.
    await cache.update(() => entitlement).catch(() => {});
  }

  async function saveTransaction(result) {
    if (result.pro) {
      transactionCount += 1;
      await saveResult(result);
    }
    return result;
  }

  return {
    store,

    async load() {
      await cache.load();
      store.setState((state) => ({ entitlement: state.entitlement ?? cache.getData() }));
    },

    /** Asks the store for the entitlement. An error or a timeout keeps the cached one. */
    async refresh() {
      // Access depends on the clock, so subscribers re-evaluate it even if the store is silent.
      store.setState({});
      const initialTransactionCount = transactionCount;
      const result = await withTimeout(billing.getEntitlement()).catch(() => null);
      if (result && transactionCount === initialTransactionCount) await saveResult(result);
    },

    /** Starts a purchase, or joins the one in flight. Rejects with a BillingError. */
    purchase(plan) {
      activePurchase ??= billing
        .purchase(plan)
        .then(saveTransaction)
        .finally(() => {
          activePurchase = null;
        });
      return activePurchase;
    },

    /** Resolves to the store's entitlement. Nothing changes if there is nothing to restore. */
    restore: () => billing.restore().then(saveTransaction),
  };
}

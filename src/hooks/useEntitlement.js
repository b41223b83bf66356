import { useStore } from 'zustand';

import { useServices } from '../context/services';
import { getSubscriptionStatus, hasProAccess } from '../domain/billing/entitlement';

function useEntitlementSelector(selectValue) {
  const { store } = useServices().entitlementStore;
  return useStore(store, (state) => selectValue(state.entitlement, Date.now()));
}

export function useIsPro() {
  return useEntitlementSelector(hasProAccess);
}

/** Returns `{ status, entitlement }`, where `status` is 'free', 'active', 'grace' or 'lapsed'. */
export function useSubscription() {
  return {
    status: useEntitlementSelector(getSubscriptionStatus),
    entitlement: useEntitlementSelector((entitlement) => entitlement),
  };
}

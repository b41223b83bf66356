import { BillingError, FREE_ENTITLEMENT, PLANS } from '../src/billing/billing';
import { deriveProEntitlement } from '../src/billing/plans';

export const BILLING_MODES = [
  'none',
  'monthly',
  'yearly',
  'expired',
  'slow',
  'unreachable',
  'refused',
  'cancelled',
  'pending',
];

// In `expired` mode the caller seeds the cached entitlement; the store itself is unreachable.
const UNREACHABLE_MODES = ['expired', 'unreachable'];
// Each of these modes is also the code of the BillingError that `purchase` rejects with.
const PURCHASE_FAILURE_MODES = ['refused', 'cancelled', 'pending'];
const SLOW_DELAY_MS = 3000;

const PRODUCTS = [
  { plan: 'monthly', displayPrice: '$5.99', price: 5.99, currencyCode: 'USD' },
  { plan: 'yearly', displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' },
];

/**
 * Implements the Billing interface in memory. `mode` is one of BILLING_MODES; `onPurchase(plan)`
 * runs after each successful purchase.
 */
export function createFakeBilling({ mode = 'none', onPurchase } = {}) {
  if (!BILLING_MODES.includes(mode)) {
    throw new Error(`Unknown billing mode ${mode}; expected one of ${BILLING_MODES.join(', ')}`);
  }
  let entitlement = PLANS.includes(mode)
    ? deriveProEntitlement(mode, Date.now())
    : FREE_ENTITLEMENT;

  async function simulateRequest() {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (UNREACHABLE_MODES.includes(mode)) throw new BillingError('unavailable');
  }

  async function getProducts() {
    await simulateRequest();
    return PRODUCTS;
  }

  async function purchase(plan) {
    await simulateRequest();
    if (PURCHASE_FAILURE_MODES.includes(mode)) throw new BillingError(mode);
    entitlement = deriveProEntitlement(plan, Date.now());
    onPurchase?.(plan);
    return entitlement;
  }

  async function getEntitlement() {
    await simulateRequest();
    return entitlement;
  }

  return {
    getProducts,
    purchase,
    restore: getEntitlement,
    getEntitlement,
    // The entitlement changes only through `purchase`, so there is no event to report.
    addChangeListener: () => () => {},
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
  };
}

import { PUBLISHER } from '../constants/publisher';
import { PLANS } from './billing';

const DAY_MS = 24 * 60 * 60 * 1000;

// The longest calendar month and year, so that a derived expiry never precedes the real one.
const MAX_PERIOD_MS = { monthly: 31 * DAY_MS, yearly: 366 * DAY_MS };

export const PRODUCT_IDS = PLANS.map(getProductId);

export function getProductId(plan) {
  return PUBLISHER.productIds[plan];
}

/** Returns the plan that `productId` sells, or undefined for any other product. */
export function findPlan(productId) {
  return PLANS.find((plan) => getProductId(plan) === productId);
}

export function createProEntitlement(plan, expiresAtMs) {
  return { pro: true, plan, expiresAt: new Date(expiresAtMs).toISOString() };
}

/** Returns the entitlement of a subscription with no reported expiry, active at `confirmedAtMs`. */
export function deriveProEntitlement(plan, confirmedAtMs) {
  return createProEntitlement(plan, confirmedAtMs + MAX_PERIOD_MS[plan]);
}

/** Returns the element of `entitlements` that expires last, or undefined when it is empty. */
export function findLongestEntitlement(entitlements) {
  return [...entitlements].sort((a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt))[0];
}

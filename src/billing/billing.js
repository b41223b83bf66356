/**
 * The Billing interface. storeBilling.js implements it over the platform stores.
 *
 * @typedef {'monthly' | 'yearly'} Plan
 *
 * @typedef {object} Product
 * @property {Plan} plan
 * @property {string} displayPrice Localized by the store, such as '$5.99'.
 * @property {number} price In major units of `currencyCode`, such as 5.99.
 * @property {string} currencyCode ISO 4217.
 *
 * @typedef {object} Entitlement
 * @property {boolean} pro
 * @property {Plan | null} plan Null when `pro` is false.
 * @property {string | null} expiresAt ISO 8601; null when `pro` is false. It bounds offline access
 *   and is not a renewal date: Google Play reports none, so there it is an upper bound.
 *
 * @typedef {object} Billing Every asynchronous function rejects with a BillingError. An offline or
 *   failed query rejects; it never resolves `pro: false`.
 * @property {() => Promise<Product[]>} getProducts Resolves the plans on sale, monthly first.
 * @property {(plan: Plan) => Promise<Entitlement>} purchase Resolves only with `pro: true`.
 * @property {() => Promise<Entitlement>} restore Resolves `pro: false` when nothing is restorable.
 * @property {() => Promise<Entitlement>} getEntitlement Never prompts the user.
 * @property {(listener: () => void) => () => void} addChangeListener Calls `listener` when the
 *   store reports a change, such as a renewal or an approved pending purchase. Returns the
 *   unsubscribe function.
 * @property {string} manageSubscriptionUrl The store's subscription management page.
 */

export const PLANS = ['monthly', 'yearly'];

export const FREE_ENTITLEMENT = Object.freeze({ pro: false, plan: null, expiresAt: null });

export class BillingError extends Error {
  /**
   * @param {'cancelled' | 'refused' | 'pending' | 'unavailable'} code `cancelled`: the user closed
   *   the store's sheet. `refused`: the store declined. `pending`: payment awaits approval, and a
   *   change event follows it. `unavailable`: the store did not give a current answer.
   */
  constructor(code, message = `Billing request failed with code ${code}`, options) {
    super(message, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

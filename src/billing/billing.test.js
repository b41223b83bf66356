import { createFakeBilling } from '../../dev/fakeBilling';
import { createTestBilling } from '../../test/billing/createTestBilling';
import { createScriptedAppStore, createTransaction } from '../../test/billing/scriptedAppStore';
import {
  createPurchase,
  createResponse,
  createScriptedPlayStore,
  PURCHASE_STATES,
} from '../../test/billing/scriptedPlayStore';
import { BillingError, PLANS } from './billing';

const NOT_SUBSCRIBED = { pro: false, plan: null, expiresAt: null };
const ISO_TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

function createAppStoreInMode(mode) {
  const entitlements = PLANS.includes(mode) ? [createTransaction({ plan: mode })] : [];
  const store = createScriptedAppStore({ entitlements });
  const status = { refused: 'purchaseError', cancelled: 'userCancelled', pending: 'pending' }[mode];
  if (status) store.purchaseAsync.mockResolvedValue({ status });
  if (mode === 'unreachable') {
    const error = new Error('networkError');
    store.getProductsAsync.mockRejectedValue(error);
    store.purchaseAsync.mockRejectedValue(error);
    store.syncAsync.mockRejectedValue(error);
    store.getSubscriptionStatusesAsync.mockRejectedValue(error);
  }
  return createTestBilling('ios', store);
}

function createPlayStoreInMode(mode) {
  const store = createScriptedPlayStore({
    purchases: PLANS.includes(mode) ? [createPurchase({ plan: mode })] : [],
    flowCodeName: { refused: 'BILLING_UNAVAILABLE', cancelled: 'USER_CANCELED' }[mode],
    flowState: mode === 'pending' ? PURCHASE_STATES.PENDING : PURCHASE_STATES.PURCHASED,
  });
  if (mode === 'unreachable') {
    store.queryProductsAsync.mockResolvedValue(createResponse('NETWORK_ERROR', { products: [] }));
  }
  return createTestBilling('android', store);
}

// The scripted Play store reports the outcome of a purchase from a timer.
beforeEach(() => jest.useRealTimers());

describe.each([
  ['the fake', (mode) => createFakeBilling({ mode })],
  ['the App Store adapter', createAppStoreInMode],
  ['the Google Play adapter', createPlayStoreInMode],
])('Billing contract: %s', (_name, createBilling) => {
  test('lists both plans with localized prices, monthly first', async () => {
    expect(await createBilling('none').getProducts()).toEqual([
      { plan: 'monthly', displayPrice: '$5.99', price: 5.99, currencyCode: 'USD' },
      { plan: 'yearly', displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' },
    ]);
  });

  describe.each(['getEntitlement', 'restore'])('%s', (functionName) => {
    test('resolves pro: false without a subscription', async () => {
      expect(await createBilling('none')[functionName]()).toEqual(NOT_SUBSCRIBED);
    });

    test.each(PLANS)('resolves an active %s subscription', async (plan) => {
      const entitlement = await createBilling(plan)[functionName]();

      expect(entitlement).toEqual({ pro: true, plan, expiresAt: ISO_TIMESTAMP });
    });
  });

  test.each(PLANS)('resolves the entitlement of a %s purchase', async (plan) => {
    const entitlement = await createBilling('none').purchase(plan);

    expect(entitlement).toEqual({ pro: true, plan, expiresAt: ISO_TIMESTAMP });
  });

  test('reports a purchase in later queries', async () => {
    const billing = createBilling('none');

    const entitlement = await billing.purchase('yearly');

    expect(await billing.getEntitlement()).toEqual(entitlement);
  });

  describe.each(['cancelled', 'refused', 'pending'])('a %s purchase', (code) => {
    test('rejects with a BillingError of that code', async () => {
      const purchase = createBilling(code).purchase('monthly');

      await expect(purchase).rejects.toBeInstanceOf(BillingError);
      await expect(purchase).rejects.toMatchObject({ code });
    });

    test('grants no entitlement', async () => {
      const billing = createBilling(code);

      await expect(billing.purchase('monthly')).rejects.toThrow();

      expect(await billing.getEntitlement()).toEqual(NOT_SUBSCRIBED);
    });
  });

  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
    '%s rejects as unavailable when the store is unreachable',
    async (functionName) => {
      const request = createBilling('unreachable')[functionName]('monthly');

      await expect(request).rejects.toBeInstanceOf(BillingError);
      await expect(request).rejects.toMatchObject({ code: 'unavailable' });
    }
  );

  test('does not call a change listener after it unsubscribes', async () => {
    const billing = createBilling('none');
    const listener = jest.fn();
    const unsubscribe = billing.addChangeListener(listener);

    unsubscribe();
    await billing.purchase('monthly');

    expect(listener).not.toHaveBeenCalled();
  });

  test('has an HTTPS subscription management URL', () => {
    expect(createBilling('none').manageSubscriptionUrl).toMatch(/^https:\/\/.+\/subscriptions$/);
  });
});

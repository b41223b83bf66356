import { createTestBilling } from '../../test/billing/createTestBilling';
import {
  createPurchase,
  createResponse,
  createScriptedPlayStore,
  PURCHASE_STATES,
} from '../../test/billing/scriptedPlayStore';
import { getProductId } from './plans';

const NO_PURCHASES = { purchases: [] };

function setUpBilling(storeState) {
  const store = createScriptedPlayStore(storeState);
  return { store, billing: createTestBilling('android', store) };
}

// The scripted Play store reports the outcome of a purchase from a timer.
beforeEach(() => jest.useRealTimers());

describe('entitlement', () => {
  test.each([
    ['monthly', '2027-04-01T12:00:00.000Z'],
    ['yearly', '2028-03-01T12:00:00.000Z'],
  ])('derives a %s expiry one period after the confirmation', async (plan, expectedExpiry) => {
    const { billing } = setUpBilling({ purchases: [createPurchase({ plan })] });

    expect((await billing.getEntitlement()).expiresAt).toBe(expectedExpiry);
  });

  test('extends Pro while Play lists the purchase, as in its billing grace period', async () => {
    const { store, billing } = setUpBilling();
    await billing.purchase('monthly');

    const laterBilling = createTestBilling('android', store, '2027-04-10T12:00:00Z');

    expect((await laterBilling.getEntitlement()).expiresAt).toBe('2027-05-11T12:00:00.000Z');
  });

  test.each([
    ['a pending purchase', { purchaseState: PURCHASE_STATES.PENDING }],
    ['a purchase in an unspecified state', { purchaseState: PURCHASE_STATES.UNSPECIFIED_STATE }],
    ['a purchase of another product', { productId: 'other.product' }],
  ])('ignores %s', async (_name, overrides) => {
    const { billing } = setUpBilling({ purchases: [createPurchase(overrides)] });

    expect((await billing.getEntitlement()).pro).toBe(false);
  });

  test('rejects when the purchase query fails with an empty list', async () => {
    const { store, billing } = setUpBilling();
    store.queryPurchasesAsync.mockResolvedValue(createResponse('ERROR', NO_PURCHASES));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('does not extend the expiry from the cache while Play is unreachable', async () => {
    const { store, billing } = setUpBilling({ purchases: [createPurchase()] });
    store.queryProductsAsync.mockResolvedValue(createResponse('SERVICE_UNAVAILABLE'));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test.each([
    ['OK', 1],
    ['USER_CANCELED', 0],
  ])('on an update with code %s calls a listener %i times', (codeName, expectedCallCount) => {
    const { store, billing } = setUpBilling();
    const listener = jest.fn();
    billing.addChangeListener(listener);

    store.emit('onPurchasesUpdated', createResponse(codeName, NO_PURCHASES));

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('acknowledgement', () => {
  test('acknowledges a new purchase', async () => {
    const { store, billing } = setUpBilling();

    await billing.purchase('monthly');

    expect(store.acknowledgePurchaseAsync.mock.calls).toEqual([['purchase-token']]);
  });

  test('acknowledges a purchase that completed while the app was closed', async () => {
    const { store, billing } = setUpBilling({
      purchases: [createPurchase({ isAcknowledged: false })],
    });

    await billing.getEntitlement();

    expect(store.acknowledgePurchaseAsync.mock.calls).toEqual([['purchase-token']]);
  });

  test.each([
    ['an acknowledged purchase', { isAcknowledged: true }],
    ['a pending purchase', { isAcknowledged: false, purchaseState: PURCHASE_STATES.PENDING }],
  ])('skips %s', async (_name, overrides) => {
    const { store, billing } = setUpBilling({ purchases: [createPurchase(overrides)] });

    await billing.getEntitlement();

    expect(store.acknowledgePurchaseAsync).not.toHaveBeenCalled();
  });

  test('grants Pro when the acknowledgement fails', async () => {
    const { store, billing } = setUpBilling();
    store.acknowledgePurchaseAsync.mockResolvedValue(createResponse('NETWORK_ERROR'));

    expect((await billing.purchase('monthly')).pro).toBe(true);
  });

  test('retries a failed acknowledgement on the next query', async () => {
    const { store, billing } = setUpBilling();
    store.acknowledgePurchaseAsync.mockResolvedValueOnce(createResponse('NETWORK_ERROR'));
    await billing.purchase('monthly');

    await billing.getEntitlement();

    expect(store.acknowledgePurchaseAsync).toHaveBeenCalledTimes(2);
  });
});

describe('purchase', () => {
  test('passes the offer token of the base plan', async () => {
    const { store, billing } = setUpBilling();

    await billing.purchase('yearly');

    expect(store.launchBillingFlowAsync).toHaveBeenCalledWith(
      getProductId('yearly'),
      'yearly-base'
    );
  });

  test('rejects when Play does not list the plan', async () => {
    const { store, billing } = setUpBilling();
    store.queryProductsAsync.mockResolvedValue(createResponse('OK', { products: [] }));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('resolves the existing subscription instead of selling a second one', async () => {
    const { store, billing } = setUpBilling({ purchases: [createPurchase({ plan: 'monthly' })] });

    expect((await billing.purchase('yearly')).plan).toBe('monthly');
    expect(store.launchBillingFlowAsync).not.toHaveBeenCalled();
  });

  test('sells nothing while an earlier purchase is pending', async () => {
    const { billing } = setUpBilling({
      purchases: [createPurchase({ purchaseState: PURCHASE_STATES.PENDING })],
    });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'pending' });
  });

  test('restores the subscription after ITEM_ALREADY_OWNED', async () => {
    const { store, billing } = setUpBilling({
      purchases: [createPurchase()],
      flowCodeName: 'ITEM_ALREADY_OWNED',
    });
    store.queryPurchasesAsync.mockResolvedValueOnce(createResponse('OK', NO_PURCHASES));

    expect((await billing.purchase('monthly')).pro).toBe(true);
  });

  test('is refused when the already owned subscription is not active', async () => {
    const { billing } = setUpBilling({ flowCodeName: 'ITEM_ALREADY_OWNED' });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'refused' });
  });

  test.each([
    ['ERROR', 'refused'],
    ['ITEM_UNAVAILABLE', 'refused'],
    ['NETWORK_ERROR', 'unavailable'],
    ['SERVICE_DISCONNECTED', 'unavailable'],
  ])('maps outcome %s to code %s', async (flowCodeName, code) => {
    const { billing } = setUpBilling({ flowCodeName });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
  });

  test('rejects without waiting for an event when the flow does not launch', async () => {
    const { store, billing } = setUpBilling();
    store.launchBillingFlowAsync.mockResolvedValue(createResponse('SERVICE_DISCONNECTED'));

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'unavailable' });
  });
});

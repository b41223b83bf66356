import { createTestBilling } from '../../test/billing/createTestBilling';
import { createScriptedAppStore, createTransaction } from '../../test/billing/scriptedAppStore';

const EXPIRED_TRANSACTION = createTransaction({ expiresAtMs: Date.parse('2027-02-28T12:00:00Z') });

/** Creates a status that the App Store signed one day after EXPIRED_TRANSACTION expired. */
function createStatus(state, renewalInfo, transaction = EXPIRED_TRANSACTION) {
  return {
    state,
    transaction,
    renewalInfo: {
      isVerified: true,
      willAutoRenew: true,
      signedAtMs: Date.parse('2027-03-01T12:00:00Z'),
      gracePeriodExpiresAtMs: null,
      ...renewalInfo,
    },
  };
}

function setUpBilling(storeState) {
  const store = createScriptedAppStore(storeState);
  return { store, billing: createTestBilling('ios', store) };
}

describe('transactions', () => {
  test('reports the signed expiry', async () => {
    const { billing } = setUpBilling({ entitlements: [createTransaction()] });

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-04-01T12:00:00.000Z');
  });

  test.each([
    ['an unverified transaction', { isVerified: false }],
    ['a revoked transaction', { isRevoked: true }],
    ['a transaction for another product', { productId: 'other.product' }],
  ])('ignores %s', async (_name, overrides) => {
    const transaction = createTransaction(overrides);
    const statuses = [createStatus('subscribed', {}, transaction)];
    const { billing } = setUpBilling({ entitlements: [transaction], statuses });

    expect((await billing.getEntitlement()).pro).toBe(false);
  });

  test('reports the subscription that expires last', async () => {
    const yearly = createTransaction({ plan: 'yearly', expiresAtMs: Date.parse('2028-01-01') });
    const { billing } = setUpBilling({ entitlements: [createTransaction(), yearly] });

    expect((await billing.getEntitlement()).plan).toBe('yearly');
  });

  test('finishes a transaction that completed while the app was closed', async () => {
    const { store, billing } = setUpBilling({ unfinished: [createTransaction()] });

    await billing.getEntitlement();

    expect(store.finishTransactionAsync.mock.calls).toEqual([['1001']]);
  });

  test('leaves an unverified transaction unfinished', async () => {
    const { store, billing } = setUpBilling({
      unfinished: [createTransaction({ isVerified: false })],
    });

    await billing.getEntitlement();

    expect(store.finishTransactionAsync).not.toHaveBeenCalled();
  });

  test('notifies a listener of updates until it unsubscribes', () => {
    const { store, billing } = setUpBilling();
    const listener = jest.fn();
    const unsubscribe = billing.addChangeListener(listener);

    store.emit('onTransactionUpdated', {});
    unsubscribe();
    store.emit('onTransactionUpdated', {});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('after the last transaction expires', () => {
  test('keeps Pro until the billing grace period ends', async () => {
    const gracePeriodExpiresAtMs = Date.parse('2027-03-16T12:00:00Z');
    const { billing } = setUpBilling({
      entitlements: [EXPIRED_TRANSACTION],
      statuses: [createStatus('inGracePeriod', { gracePeriodExpiresAtMs })],
    });

    expect(await billing.getEntitlement()).toEqual({
      pro: true,
      plan: 'monthly',
      expiresAt: '2027-03-16T12:00:00.000Z',
    });
  });

  test('ignores a grace period whose renewal info is unverified', async () => {
    const { billing } = setUpBilling({
      statuses: [createStatus('inGracePeriod', { isVerified: false })],
    });

    expect((await billing.getEntitlement()).pro).toBe(false);
  });

  test('keeps the past expiry while the state is still subscribed', async () => {
    const { billing } = setUpBilling({ statuses: [createStatus('subscribed')] });

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-02-28T12:00:00.000Z');
  });

  test.each(['expired', 'inBillingRetryPeriod', 'revoked'])(
    'ends Pro in state %s',
    async (state) => {
      const { billing } = setUpBilling({ statuses: [createStatus(state)] });

      expect((await billing.getEntitlement()).pro).toBe(false);
    }
  );

  test('rejects a cached status that predates the renewal', async () => {
    const signedAtMs = Date.parse('2027-02-20T12:00:00Z');
    const { billing } = setUpBilling({ statuses: [createStatus('expired', { signedAtMs })] });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('ends Pro on a cached status when the user turned renewal off', async () => {
    const renewalInfo = { willAutoRenew: false, signedAtMs: Date.parse('2027-02-20T12:00:00Z') };
    const { billing } = setUpBilling({ statuses: [createStatus('expired', renewalInfo)] });

    expect((await billing.getEntitlement()).pro).toBe(false);
  });
});

describe('purchase', () => {
  test('finishes the transaction', async () => {
    const { store, billing } = setUpBilling();

    await billing.purchase('monthly');

    expect(store.finishTransactionAsync.mock.calls).toEqual([['1001']]);
  });

  test('succeeds before currentEntitlements lists the transaction', async () => {
    const { store, billing } = setUpBilling();
    store.getCurrentEntitlementsAsync.mockResolvedValue([]);

    expect((await billing.purchase('monthly')).pro).toBe(true);
  });

  test('resolves the current entitlement when StoreKit returns an earlier transaction', async () => {
    const { store, billing } = setUpBilling({ entitlements: [createTransaction()] });
    store.purchaseAsync.mockResolvedValue({ status: 'success', transaction: EXPIRED_TRANSACTION });

    expect((await billing.purchase('monthly')).expiresAt).toBe('2027-04-01T12:00:00.000Z');
  });

  test('is refused when the transaction is unverified', async () => {
    const { store, billing } = setUpBilling();
    const transaction = createTransaction({ isVerified: false });
    store.purchaseAsync.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'refused' });
  });

  test.each([
    ['notAvailableInStorefront', 'refused'],
    ['unknown', 'unavailable'],
  ])('maps status %s to code %s', async (status, code) => {
    const { store, billing } = setUpBilling();
    store.purchaseAsync.mockResolvedValue({ status });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
  });
});

describe('sign-in prompt', () => {
  test('restore is cancelled when the user closes the prompt', async () => {
    const { store, billing } = setUpBilling();
    store.syncAsync.mockResolvedValue({ status: 'userCancelled' });

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('getEntitlement never triggers the prompt', async () => {
    const { store, billing } = setUpBilling();

    await billing.getEntitlement();

    expect(store.syncAsync).not.toHaveBeenCalled();
  });
});

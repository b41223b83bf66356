import { createFakeBilling } from '../../dev/fakeBilling';
import { createCachedEntitlement, writeModelData } from '../../dev/seed';
import { failWrites, readStoredData } from '../../test/storage';
import { createStorage } from '../storage/createStorage';
import { entitlementModel } from '../storage/models/entitlement';
import { FREE_ENTITLEMENT } from './billing';
import { createEntitlementStore } from './entitlementStore';

async function openStore({ cachedMode = 'none', ...billingOverrides } = {}) {
  await writeModelData({ entitlement: createCachedEntitlement(cachedMode, Date.now()) });
  const billing = { ...createFakeBilling(), ...billingOverrides };
  const entitlementStore = createEntitlementStore({
    billing,
    cache: createStorage().getCollection(entitlementModel),
  });
  await entitlementStore.load();
  return {
    ...entitlementStore,
    getIsPro: () => entitlementStore.store.getState().entitlement?.pro ?? false,
  };
}

const resolveLater = (value, delayMs) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

test('keeps the cache when the store fails', async () => {
  const store = await openStore({
    cachedMode: 'monthly',
    getEntitlement: () => Promise.reject(new Error('Offline')),
  });

  await store.refresh();

  expect(store.getIsPro()).toBe(true);
});

test('keeps the cache when the store takes more than 10 s', async () => {
  const store = await openStore({
    cachedMode: 'monthly',
    getEntitlement: () => resolveLater(FREE_ENTITLEMENT, 10_001),
  });

  store.refresh();
  await jest.advanceTimersByTimeAsync(11_000);

  expect(store.getIsPro()).toBe(true);
});

test('locks at once when the store reports no subscription', async () => {
  const store = await openStore({ cachedMode: 'monthly' });

  await store.refresh();

  expect(store.getIsPro()).toBe(false);
});

test('discards a refresh that began before a purchase', async () => {
  const store = await openStore({ getEntitlement: () => resolveLater(FREE_ENTITLEMENT, 5000) });

  store.refresh();
  await store.purchase('yearly');
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.getIsPro()).toBe(true);
});

test('starts one purchase at a time', async () => {
  const purchase = jest.fn(() => new Promise(() => {}));
  const store = await openStore({ purchase });

  store.purchase('yearly');
  store.purchase('monthly');

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('caches a purchase', async () => {
  const store = await openStore();

  await store.purchase('yearly');

  expect(await readStoredData('entitlement')).toMatchObject({ pro: true, plan: 'yearly' });
});

test('unlocks a purchase even if the cache cannot be written', async () => {
  const store = await openStore();
  failWrites('entitlement');

  await store.purchase('yearly');

  expect(store.getIsPro()).toBe(true);
});

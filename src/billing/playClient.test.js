import { createResponse, createScriptedPlayStore } from '../../test/billing/scriptedPlayStore';
import { createPlayClient } from './playClient';

function setUpClient() {
  const store = createScriptedPlayStore();
  return { store, client: createPlayClient(store) };
}

test('shares one connection attempt between concurrent requests', async () => {
  const { store, client } = setUpClient();

  await Promise.all([client.queryProducts(), client.queryPurchases()]);

  expect(store.connectAsync).toHaveBeenCalledTimes(1);
});

test.each(['connectAsync', 'queryPurchasesAsync'])(
  'reconnects when %s loses the connection',
  async (functionName) => {
    const { store, client } = setUpClient();
    store[functionName].mockResolvedValueOnce(createResponse('SERVICE_DISCONNECTED'));

    expect(await client.queryPurchases()).toEqual([]);
    expect(store.connectAsync).toHaveBeenCalledTimes(2);
  }
);

test('rejects when the connection is lost twice', async () => {
  const { store, client } = setUpClient();
  store.queryPurchasesAsync.mockResolvedValue(createResponse('SERVICE_DISCONNECTED'));

  await expect(client.queryPurchases()).rejects.toMatchObject({ code: 'unavailable' });
});

test('rejects on a device without Play billing', async () => {
  const { store, client } = setUpClient();
  store.connectAsync.mockResolvedValue(createResponse('BILLING_UNAVAILABLE'));

  await expect(client.queryPurchases()).rejects.toMatchObject({ code: 'unavailable' });
});

test('connects again after a connection attempt throws', async () => {
  const { store, client } = setUpClient();
  store.connectAsync.mockRejectedValueOnce(new Error('ReactContextLost'));
  await expect(client.queryPurchases()).rejects.toThrow('ReactContextLost');

  expect(await client.queryPurchases()).toEqual([]);
});

test('removes its event listener when the billing flow throws', async () => {
  const { store, client } = setUpClient();
  store.launchBillingFlowAsync.mockRejectedValue(new Error('MissingActivity'));

  await expect(client.launchPurchase('product-id', 'offer-token')).rejects.toThrow(
    'MissingActivity'
  );

  expect(store.getListenerCount()).toBe(0);
});

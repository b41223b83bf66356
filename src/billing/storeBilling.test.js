import { getNetworkStateAsync } from 'expo-network';

import { createTestBilling } from '../../test/billing/createTestBilling';
import { createScriptedAppStore } from '../../test/billing/scriptedAppStore';
import { createScriptedPlayStore } from '../../test/billing/scriptedPlayStore';

const FUNCTION_NAMES = ['getProducts', 'purchase', 'restore', 'getEntitlement'];

describe.each([
  ['ios', createScriptedAppStore],
  ['android', createScriptedPlayStore],
])('on %s', (platform, createStore) => {
  test.each(FUNCTION_NAMES)('%s rejects without the native module', async (functionName) => {
    const billing = createTestBilling(platform, null);

    await expect(billing[functionName]('monthly')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('accepts a change listener without the native module', () => {
    const unsubscribe = createTestBilling(platform, null).addChangeListener(jest.fn());

    expect(unsubscribe).not.toThrow();
  });

  test.each(FUNCTION_NAMES)(
    '%s rejects offline, although the cache answers',
    async (functionName) => {
      getNetworkStateAsync.mockResolvedValueOnce({ isInternetReachable: false });
      const billing = createTestBilling(platform, createStore());

      await expect(billing[functionName]('monthly')).rejects.toMatchObject({ code: 'unavailable' });
    }
  );
});

test('rejects when the store lists no plan', async () => {
  const store = createScriptedAppStore();
  store.getProductsAsync.mockResolvedValue([]);

  await expect(createTestBilling('ios', store).getProducts()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('keeps a native error as the cause', async () => {
  const store = createScriptedAppStore();
  const cause = new Error('systemError');
  store.getProductsAsync.mockRejectedValue(cause);

  await expect(createTestBilling('ios', store).getProducts()).rejects.toHaveProperty(
    'cause',
    cause
  );
});

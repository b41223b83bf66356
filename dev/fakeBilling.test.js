import { createFakeBilling } from './fakeBilling';

afterEach(() => jest.useRealTimers());

test('passes the purchased plan to onPurchase', async () => {
  const onPurchase = jest.fn();

  await createFakeBilling({ onPurchase }).purchase('yearly');

  expect(onPurchase.mock.calls).toEqual([['yearly']]);
});

test('is unreachable in expired mode', async () => {
  const billing = createFakeBilling({ mode: 'expired' });

  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
});

test('answers after 3 seconds in slow mode', async () => {
  jest.useFakeTimers();
  const onResolved = jest.fn();
  createFakeBilling({ mode: 'slow' }).getEntitlement().then(onResolved);

  await jest.advanceTimersByTimeAsync(2999);
  expect(onResolved).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalled();
});

test('throws on an unknown mode', () => {
  expect(() => createFakeBilling({ mode: 'weekly' })).toThrow('Unknown billing mode weekly');
});

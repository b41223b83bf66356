import { createStoreBilling } from '../../src/billing/storeBilling';

/** Creates the real adapter over `nativeModule`, with the clock fixed at the ISO string `now`. */
export function createTestBilling(platform, nativeModule, now = '2027-03-01T12:00:00Z') {
  return createStoreBilling({ nativeModule, platform, getNowMs: () => Date.parse(now) });
}

import fc from 'fast-check';

import { applyStoreResult, getSubscriptionStatus, hasProAccess } from './entitlement';

const ENTITLEMENT = {
  pro: true,
  plan: 'monthly',
  expiresAt: '2027-03-01T12:00:00Z',
  lastCheckedAt: '2027-02-20T12:00:00Z',
};
const NOT_SUBSCRIBED = { pro: false, plan: null, expiresAt: null };

test.each([
  ['2027-03-01T11:59:59Z', 'active'],
  ['2027-03-01T12:00:00Z', 'grace'],
  ['2027-03-04T11:59:59Z', 'grace'],
  ['2027-03-04T12:00:00Z', 'lapsed'],
])('at %s the status is %s', (time, expected) => {
  expect(getSubscriptionStatus(ENTITLEMENT, Date.parse(time))).toBe(expected);
});

test('never restores access when the clock is set back', () => {
  const entitlement = { ...ENTITLEMENT, lastCheckedAt: '2027-03-05T00:00:00Z' };
  fc.assert(
    fc.property(fc.nat(2e12), (nowMs) => {
      expect(hasProAccess(entitlement, nowMs)).toBe(false);
    })
  );
});

test('lapses at once when the store reports no subscription', () => {
  const nowMs = Date.parse('2027-02-21T12:00:00Z');

  expect(getSubscriptionStatus(applyStoreResult(ENTITLEMENT, NOT_SUBSCRIBED, nowMs), nowMs)).toBe(
    'lapsed'
  );
});

test('stays free for a user who never subscribed', () => {
  expect(getSubscriptionStatus(applyStoreResult(null, NOT_SUBSCRIBED, 0), 0)).toBe('free');
});

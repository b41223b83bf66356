import AsyncStorage from '@react-native-async-storage/async-storage';

import { PLANS } from '../src/billing/billing';
import { deriveProEntitlement } from '../src/billing/plans';
import { KEY_PREFIX } from '../src/constants/storage';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the ISO timestamp `dayCount` days before `nowMs`. */
export function getPastTimestamp(nowMs, dayCount) {
  return new Date(nowMs - dayCount * DAY_MS).toISOString();
}

/** Returns the entitlement that a phone in billing `mode` would have cached, or null. */
export function createCachedEntitlement(mode, nowMs) {
  if (PLANS.includes(mode)) {
    return { ...deriveProEntitlement(mode, nowMs), lastCheckedAt: getPastTimestamp(nowMs, 0) };
  }
  if (mode !== 'expired') return null;
  return {
    pro: true,
    plan: 'monthly',
    expiresAt: getPastTimestamp(nowMs, 4),
    lastCheckedAt: getPastTimestamp(nowMs, 10),
  };
}

/** Stores `{ [modelName]: data }`, where each `data` is in the version 1 format. */
export async function writeModelData(dataByModelName) {
  for (const [name, data] of Object.entries(dataByModelName)) {
    await AsyncStorage.setItem(KEY_PREFIX + name, JSON.stringify({ version: 1, data }));
  }
}

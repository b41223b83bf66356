import AsyncStorage from '@react-native-async-storage/async-storage';

import { entitlementModel } from '../src/storage/models/entitlement';
import { BILLING_MODES } from './fakeBilling';
import { createCachedEntitlement, writeModelData } from './seed';

// Outside the app's key prefix, so that "Delete all my data" leaves the fake store alone.
const BILLING_MODE_KEY = 'dev.billingMode';

export function rememberBillingMode(mode) {
  return AsyncStorage.setItem(BILLING_MODE_KEY, mode);
}

/** Applies the given `billing` and `scenario` settings. Returns the billing mode now in force. */
export async function applySettings({ billing, scenario }) {
  if (scenario) await require('./scenarios').applyScenario(scenario);
  if (BILLING_MODES.includes(billing)) {
    await rememberBillingMode(billing);
    await writeModelData({ [entitlementModel.name]: createCachedEntitlement(billing, Date.now()) });
  }
  return (await AsyncStorage.getItem(BILLING_MODE_KEY)) ?? 'none';
}

import { BillingError, FREE_ENTITLEMENT, PLANS } from './billing';
import {
  createProEntitlement,
  findLongestEntitlement,
  findPlan,
  getProductId,
  PRODUCT_IDS,
} from './plans';

const ERROR_CODES_BY_STATUS = {
  userCancelled: 'cancelled',
  pending: 'pending',
  purchaseError: 'refused',
  notAvailableInStorefront: 'refused',
};

/** The App Store half of storeBilling.js, over StoreBillingModule.swift. */
export function createAppStoreBilling({ nativeModule, getNowMs }) {
  async function getProducts() {
    const products = await nativeModule.getProductsAsync(PRODUCT_IDS);
    return PLANS.flatMap((plan) => {
      const product = products.find(({ productId }) => productId === getProductId(plan));
      if (!product) return [];
      const { displayPrice, price, currencyCode } = product;
      return { plan, displayPrice, price, currencyCode };
    });
  }

  function findActiveEntitlement(transactions) {
    return findLongestEntitlement(
      transactions
        .filter(isValidTransaction)
        .filter(({ expiresAtMs }) => expiresAtMs > getNowMs())
        .map(({ productId, expiresAtMs }) => createProEntitlement(findPlan(productId), expiresAtMs))
    );
  }

  // Covers renewals and purchases that completed while the app was closed.
  async function finishTransactions() {
    const transactions = await nativeModule.getUnfinishedTransactionsAsync();
    for (const { transactionId, productId, isVerified } of transactions) {
      if (isVerified && findPlan(productId)) {
        await nativeModule.finishTransactionAsync(transactionId);
      }
    }
  }

  async function getEntitlement() {
    await finishTransactions();
    const entitlement = findActiveEntitlement(await nativeModule.getCurrentEntitlementsAsync());
    if (entitlement) return entitlement;
    // No unexpired transaction is on the device. Only the status tells a lapse from a billing
    // grace period or an undelivered renewal.
    return interpretStatuses(await nativeModule.getSubscriptionStatusesAsync(PRODUCT_IDS));
  }

  async function purchase(plan) {
    const result = await nativeModule.purchaseAsync(getProductId(plan));
    if (result.status !== 'success') throw createStatusError(result.status);
    await finishTransactions();
    // For an existing subscriber, StoreKit can return an earlier, expired transaction.
    const entitlement = findActiveEntitlement([result.transaction]) ?? (await getEntitlement());
    if (!entitlement.pro) {
      throw new BillingError('refused', `Purchase of plan ${plan} gave no valid transaction`);
    }
    return entitlement;
  }

  async function restore() {
    const { status } = await nativeModule.syncAsync();
    if (status !== 'success') throw createStatusError(status);
    return getEntitlement();
  }

  function addChangeListener(listener) {
    const subscription = nativeModule.addListener('onTransactionUpdated', () => listener());
    return () => subscription.remove();
  }

  return {
    getProducts,
    purchase,
    restore,
    getEntitlement,
    addChangeListener,
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
  };
}

function createStatusError(status) {
  const code = ERROR_CODES_BY_STATUS[status] ?? 'unavailable';
  return new BillingError(code, `StoreKit returned status ${status}`);
}

function isValidTransaction({ productId, isVerified, isRevoked }) {
  return isVerified && !isRevoked && findPlan(productId) !== undefined;
}

function interpretStatuses(statuses) {
  const validStatuses = statuses.filter(
    ({ transaction, renewalInfo }) => isValidTransaction(transaction) && renewalInfo.isVerified
  );
  const entitlement = findLongestEntitlement(
    validStatuses
      .filter(({ state }) => state === 'subscribed' || state === 'inGracePeriod')
      .map(({ transaction, renewalInfo }) =>
        createProEntitlement(
          findPlan(transaction.productId),
          Math.max(transaction.expiresAtMs, renewalInfo.gracePeriodExpiresAtMs ?? 0)
        )
      )
  );
  if (entitlement) return entitlement;
  if (validStatuses.some(isStaleStatus)) {
    throw new BillingError('unavailable', 'The subscription status predates its renewal date');
  }
  return FREE_ENTITLEMENT;
}

// A status that was signed before the renewal was due does not say whether the renewal succeeded.
function isStaleStatus({ transaction, renewalInfo }) {
  return renewalInfo.willAutoRenew && renewalInfo.signedAtMs < transaction.expiresAtMs;
}

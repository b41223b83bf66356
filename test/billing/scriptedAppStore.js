import { getProductId } from '../../src/billing/plans';
import { createEventEmitter } from './createEventEmitter';

const PRODUCTS = [
  { productId: getProductId('yearly'), displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' },
  { productId: getProductId('monthly'), displayPrice: '$5.99', price: 5.99, currencyCode: 'USD' },
];

export function createTransaction({ plan = 'monthly', ...overrides } = {}) {
  return {
    transactionId: '1001',
    productId: getProductId(plan),
    isVerified: true,
    isRevoked: false,
    expiresAtMs: Date.parse('2027-04-01T12:00:00Z'),
    ...overrides,
  };
}

/** Stands in for StoreBillingModule.swift. Every function is a mock that a test can override. */
export function createScriptedAppStore({ entitlements = [], unfinished = [], statuses = [] } = {}) {
  const state = { entitlements, unfinished };
  return {
    ...createEventEmitter(),
    getProductsAsync: jest.fn(async () => PRODUCTS),
    purchaseAsync: jest.fn(async (productId) => {
      const transaction = createTransaction({ productId });
      state.entitlements = [transaction];
      state.unfinished = [...state.unfinished, transaction];
      return { status: 'success', transaction };
    }),
    syncAsync: jest.fn(async () => ({ status: 'success' })),
    getCurrentEntitlementsAsync: jest.fn(async () => state.entitlements),
    getSubscriptionStatusesAsync: jest.fn(async () => statuses),
    getUnfinishedTransactionsAsync: jest.fn(async () => state.unfinished),
    finishTransactionAsync: jest.fn(async (finishedId) => {
      state.unfinished = state.unfinished.filter(
        ({ transactionId }) => transactionId !== finishedId
      );
    }),
  };
}

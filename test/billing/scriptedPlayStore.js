import { getProductId } from '../../src/billing/plans';
import { createEventEmitter } from './createEventEmitter';

// Declared apart from the adapter's own constants, so that a wrong value there fails a test.
const PLAY_CODES = {
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};
export const PURCHASE_STATES = { UNSPECIFIED_STATE: 0, PURCHASED: 1, PENDING: 2 };

export function createResponse(codeName, fields) {
  return { responseCode: PLAY_CODES[codeName], debugMessage: '', ...fields };
}

export function createPurchase({ plan = 'monthly', ...overrides } = {}) {
  return {
    productId: getProductId(plan),
    purchaseToken: 'purchase-token',
    purchaseState: PURCHASE_STATES.PURCHASED,
    isAcknowledged: true,
    ...overrides,
  };
}

/** Lists a free trial before the base plan, as Play may for an eligible user. */
function createProduct(plan, formattedPrice, priceAmountMicros) {
  const basePhase = { formattedPrice, priceAmountMicros, priceCurrencyCode: 'USD' };
  const trialPhase = { ...basePhase, formattedPrice: 'Free', priceAmountMicros: 0 };
  return {
    productId: getProductId(plan),
    offers: [
      { offerId: 'trial', offerToken: `${plan}-trial`, pricingPhases: [trialPhase, basePhase] },
      { offerId: null, offerToken: `${plan}-base`, pricingPhases: [basePhase] },
    ],
  };
}

const PRODUCTS = [
  createProduct('yearly', '$39.99', 39_990_000),
  createProduct('monthly', '$5.99', 5_990_000),
];

/**
 * Stands in for StoreBillingModule.kt. Every function is a mock that a test can override. The
 * billing flow ends with the code named `flowCodeName` and, on OK, a purchase in `flowState`.
 */
export function createScriptedPlayStore({
  purchases = [],
  flowCodeName = 'OK',
  flowState = PURCHASE_STATES.PURCHASED,
} = {}) {
  const emitter = createEventEmitter();
  const ownedPurchases = [...purchases];

  function completeFlow(productId) {
    const purchase = createPurchase({ productId, purchaseState: flowState, isAcknowledged: false });
    const newPurchases = flowCodeName === 'OK' ? [purchase] : [];
    ownedPurchases.push(...newPurchases);
    emitter.emit('onPurchasesUpdated', createResponse(flowCodeName, { purchases: newPurchases }));
  }

  return {
    ...emitter,
    connectAsync: jest.fn(async () => createResponse('OK')),
    queryProductsAsync: jest.fn(async () => createResponse('OK', { products: PRODUCTS })),
    queryPurchasesAsync: jest.fn(async () => createResponse('OK', { purchases: ownedPurchases })),
    acknowledgePurchaseAsync: jest.fn(async () => createResponse('OK')),
    launchBillingFlowAsync: jest.fn(async (productId) => {
      setTimeout(() => completeFlow(productId), 0);
      return createResponse('OK');
    }),
  };
}

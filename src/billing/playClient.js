import { BillingError } from './billing';
import { PRODUCT_IDS } from './plans';

/** Values of BillingClient.BillingResponseCode. */
export const RESPONSE_CODES = {
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
};

/**
 * Wraps StoreBillingModule.kt with connection handling. Queries reject on any response code but
 * OK; `launchPurchase` resolves `{ responseCode, purchases }` for its caller to interpret.
 */
export function createPlayClient(nativeModule) {
  let pendingConnection = null;

  // Concurrent requests share one attempt: Play rejects startConnection while it is connecting.
  async function connect() {
    pendingConnection ??= nativeModule.connectAsync().finally(() => {
      pendingConnection = null;
    });
    return pendingConnection;
  }

  async function sendOnce(sendRequest) {
    const connection = await connect();
    if (connection.responseCode === RESPONSE_CODES.SERVICE_DISCONNECTED) return connection;
    assertOk(connection);
    return sendRequest();
  }

  // The Play Store drops the connection when it updates or is stopped in the background.
  async function sendWithReconnect(sendRequest) {
    const result = await sendOnce(sendRequest);
    const isDisconnected = result.responseCode === RESPONSE_CODES.SERVICE_DISCONNECTED;
    return isDisconnected ? sendOnce(sendRequest) : result;
  }

  async function queryProducts() {
    const result = await sendWithReconnect(() => nativeModule.queryProductsAsync(PRODUCT_IDS));
    assertOk(result);
    return result.products;
  }

  async function queryPurchases() {
    const result = await sendWithReconnect(() => nativeModule.queryPurchasesAsync());
    assertOk(result);
    return result.purchases;
  }

  async function acknowledgePurchase(purchaseToken) {
    assertOk(await sendWithReconnect(() => nativeModule.acknowledgePurchaseAsync(purchaseToken)));
  }

  async function launchPurchase(productId, offerToken) {
    let subscription;
    // The outcome arrives as an event, so the listener must exist before the flow starts.
    const outcome = new Promise((resolve) => {
      subscription = nativeModule.addListener('onPurchasesUpdated', resolve);
    });
    try {
      // Never retried: Play can also report a failed launch as an event, which would be mistaken
      // for the outcome of the second attempt.
      const launchResult = await sendOnce(() =>
        nativeModule.launchBillingFlowAsync(productId, offerToken)
      );
      if (launchResult.responseCode !== RESPONSE_CODES.OK) {
        return { ...launchResult, purchases: [] };
      }
      return await outcome;
    } finally {
      subscription.remove();
    }
  }

  return { queryProducts, queryPurchases, acknowledgePurchase, launchPurchase };
}

function assertOk({ responseCode, debugMessage }) {
  if (responseCode !== RESPONSE_CODES.OK) {
    throw new BillingError('unavailable', `Play responseCode ${responseCode}: ${debugMessage}`);
  }
}

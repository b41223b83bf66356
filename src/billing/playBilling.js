import { BillingError, FREE_ENTITLEMENT, PLANS } from './billing';
import { deriveProEntitlement, findLongestEntitlement, findPlan, getProductId } from './plans';
import { createPlayClient, RESPONSE_CODES } from './playClient';

// Values of Purchase.PurchaseState.
const PURCHASE_STATES = { PURCHASED: 1, PENDING: 2 };
const MICROS_PER_UNIT = 1_000_000;

const ERROR_CODES_BY_RESPONSE_CODE = {
  [RESPONSE_CODES.USER_CANCELED]: 'cancelled',
  // During a purchase, Play uses these codes for a declined payment or an ineligible account.
  [RESPONSE_CODES.BILLING_UNAVAILABLE]: 'refused',
  [RESPONSE_CODES.ITEM_UNAVAILABLE]: 'refused',
  [RESPONSE_CODES.ERROR]: 'refused',
};

/** The Google Play half of storeBilling.js, over StoreBillingModule.kt. */
export function createPlayBilling({ nativeModule, getNowMs }) {
  const client = createPlayClient(nativeModule);

  async function getProducts() {
    const products = await client.queryProducts();
    return PLANS.flatMap((plan) => {
      const offer = findBaseOffer(products, plan);
      if (!offer) return [];
      const { formattedPrice, priceAmountMicros, priceCurrencyCode } = offer.pricingPhases[0];
      return {
        plan,
        displayPrice: formattedPrice,
        price: priceAmountMicros / MICROS_PER_UNIT,
        currencyCode: priceCurrencyCode,
      };
    });
  }

  /** Acknowledges the paid elements of `purchases`; resolves their entitlement, or undefined. */
  async function processPurchases(purchases) {
    const paidPurchases = filterByState(purchases, PURCHASE_STATES.PURCHASED);
    // Play refunds a purchase that is unacknowledged after three days. The user has paid, so a
    // failure does not withhold Pro; the next query retries the acknowledgement.
    await Promise.allSettled(
      paidPurchases
        .filter(({ isAcknowledged }) => !isAcknowledged)
        .map(({ purchaseToken }) => client.acknowledgePurchase(purchaseToken))
    );
    return findLongestEntitlement(
      paidPurchases.map(({ productId }) => deriveProEntitlement(findPlan(productId), getNowMs()))
    );
  }

  async function getEntitlement() {
    const entitlement = await processPurchases(await client.queryPurchases());
    // The purchase list can come from Play's cache. A failing product query shows that Play is
    // unreachable, and then the list must neither end nor extend the entitlement.
    await client.queryProducts();
    return entitlement ?? FREE_ENTITLEMENT;
  }

  /** Like processPurchases, but rejects when the only purchase awaits payment. */
  async function settlePurchases(purchases) {
    const entitlement = await processPurchases(purchases);
    if (!entitlement && filterByState(purchases, PURCHASE_STATES.PENDING).length > 0) {
      throw new BillingError('pending', 'Play reports a purchase in state PENDING');
    }
    return entitlement;
  }

  async function purchase(plan) {
    const offer = findBaseOffer(await client.queryProducts(), plan);
    if (!offer) throw new BillingError('unavailable', `Play lists no base plan for plan ${plan}`);

    // The plans are separate products, so Play would bill a subscriber for both.
    const existingEntitlement = await settlePurchases(await client.queryPurchases());
    if (existingEntitlement) return existingEntitlement;

    const { responseCode, purchases } = await client.launchPurchase(
      getProductId(plan),
      offer.offerToken
    );
    const message = `Purchase of plan ${plan} ended with Play responseCode ${responseCode}`;
    if (responseCode !== RESPONSE_CODES.OK && responseCode !== RESPONSE_CODES.ITEM_ALREADY_OWNED) {
      throw new BillingError(ERROR_CODES_BY_RESPONSE_CODE[responseCode] ?? 'unavailable', message);
    }
    // ITEM_ALREADY_OWNED carries no purchase, but it makes Play refresh its cache.
    const entitlement = await settlePurchases(
      purchases.length > 0 ? purchases : await client.queryPurchases()
    );
    if (!entitlement) throw new BillingError('refused', message);
    return entitlement;
  }

  function addChangeListener(listener) {
    const subscription = nativeModule.addListener('onPurchasesUpdated', ({ responseCode }) => {
      if (responseCode === RESPONSE_CODES.OK) listener();
    });
    return () => subscription.remove();
  }

  return {
    getProducts,
    purchase,
    restore: getEntitlement,
    getEntitlement,
    addChangeListener,
    manageSubscriptionUrl: 'https://play.google.com/store/account/subscriptions',
  };
}

// The base plan is the offer with no offerId. Upgrade shows its price, so it is the one to buy.
function findBaseOffer(products, plan) {
  const product = products.find(({ productId }) => productId === getProductId(plan));
  return product?.offers.find(({ offerId }) => !offerId);
}

function filterByState(purchases, state) {
  return purchases.filter(
    ({ productId, purchaseState }) => purchaseState === state && findPlan(productId)
  );
}

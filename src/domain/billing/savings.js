import Big from 'big.js';

/** Returns the whole percentage that the yearly plan saves against 12 months, or 0. */
export function getYearlySavingsPct(products) {
  const getPrice = (plan) => products.find((product) => product.plan === plan)?.price;
  if (!getPrice('monthly') || !getPrice('yearly')) return 0;
  const paidPct = Big(getPrice('yearly'))
    .times(100)
    .div(Big(getPrice('monthly')).times(12));
  // Rounding down never overstates the saving.
  return Math.max(0, Math.floor(100 - paidPct.toNumber()));
}

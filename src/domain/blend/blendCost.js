import Big from 'big.js';

import { roundDecimal } from '../numbers/decimal';

const SHARE_TOLERANCE_PCT = 0.01;
const GRAMS_PER_KG = 1000;

/** Returns 100 minus the sum of `sharePcts`. The result is negative when they exceed 100. */
export function calculateShareRemainder(sharePcts) {
  return sharePcts.reduce((remainder, sharePct) => remainder.minus(sharePct), Big(100)).toNumber();
}

export function isShareRemainderAllowed(remainderPct) {
  return Math.abs(remainderPct) <= SHARE_TOLERANCE_PCT;
}

/** Returns the unrounded price, as a Big, of which `marginPct` percent remains after `cost`. */
function calculatePrice(cost, marginPct) {
  return Big(cost).times(100).div(Big(100).minus(marginPct));
}

/** Returns a blend's costs and prices in integer minor units, each rounded once. */
export function calculateBlendCosting({ components, doseG, marginPct, extrasMinor }) {
  const costPerKg = components
    .reduce((sum, bean) => sum.plus(Big(bean.costPerKgMinor).times(bean.sharePct)), Big(0))
    .div(100);
  const costPerShot = costPerKg.times(doseG).div(GRAMS_PER_KG);
  const costPerShotMinor = roundDecimal(costPerShot, 0);
  const sellPriceMinor = roundDecimal(calculatePrice(costPerShot.plus(extrasMinor), marginPct), 0);

  return {
    costPerKgMinor: roundDecimal(costPerKg, 0),
    pricePerKgMinor: roundDecimal(calculatePrice(costPerKg, marginPct), 0),
    costPerShotMinor,
    sellPriceMinor,
    // Derived from the rounded amounts so that the displayed parts add up to the price.
    profitMinor: sellPriceMinor - costPerShotMinor - extrasMinor,
  };
}

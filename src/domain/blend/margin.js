import Big from 'big.js';

import { roundDecimal } from '../numbers/decimal';

/** Returns profit as a whole percentage of `priceMinor`. */
export function calculateMarginPct({ priceMinor, costMinor }) {
  return roundDecimal(Big(priceMinor).minus(costMinor).times(100).div(priceMinor), 0);
}

/** Returns profit as a whole percentage of `costMinor`. */
export function calculateMarkupPct({ priceMinor, costMinor }) {
  return roundDecimal(Big(priceMinor).minus(costMinor).times(100).div(costMinor), 0);
}

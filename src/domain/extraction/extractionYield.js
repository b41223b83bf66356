import Big from 'big.js';

import { roundDecimal } from '../numbers/decimal';

export const EXTRACTION_INPUT_RANGES = {
  tdsPct: { min: 0.01, max: 25 },
  beverageG: { min: 1, max: 2000 },
  doseG: { min: 1, max: 100 },
};

/** Only about 30% of a roasted bean is soluble, so a higher yield is a measurement error. */
export const MAX_PLAUSIBLE_EY_PCT = 30;

/** Returns the extraction yield in percent, rounded to the 2 decimals that are displayed. */
export function calculateExtractionYield({ tdsPct, beverageG, doseG }) {
  return roundDecimal(Big(tdsPct).times(beverageG).div(doseG), 2);
}

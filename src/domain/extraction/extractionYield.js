import Big from 'big.js';

import { formatFixed, roundDecimal } from '../numbers/decimal';
import { RECIPE_FIELDS } from '../recipe/recipeFields';

export const EXTRACTION_RULES = {
  tdsPct: { label: 'TDS', unit: '%', min: 0.01, max: 25 },
  beverageG: { label: 'Beverage', unit: 'g', min: 1, max: 2000 },
  doseG: RECIPE_FIELDS.dose,
};

/** Only about 30% of a roasted bean is soluble, so a higher yield is a measurement error. */
export const MAX_PLAUSIBLE_EY_PCT = 30;

/** Returns the extraction yield in percent, rounded to the 2 decimals that are displayed. */
export function calculateExtractionYield({ tdsPct, beverageG, doseG }) {
  return roundDecimal(Big(tdsPct).times(beverageG).div(doseG), 2);
}

export function formatExtractionYield(eyPct) {
  return `${formatFixed(eyPct, 2)}%`;
}

import Big from 'big.js';

import { formatFixed, roundDecimal } from '../numbers/decimal';
import { UNITS } from './units';

const MAX_VALUE = 1000000;
const RESULT_DECIMAL_COUNT = 1;
const PRECISE_DIGIT_COUNT = 3;

export function isTemperatureUnit(unitId) {
  return UNITS[unitId].absoluteZero !== undefined;
}

export function getValueRule(unitId) {
  const { symbol, absoluteZero } = UNITS[unitId];
  return { label: 'Value', unit: symbol, min: absoluteZero ?? 0, max: MAX_VALUE, step: 1 };
}

/** Returns the unrounded result as a Big. Both units must belong to one category. */
export function convertValue({ value, fromUnitId, toUnitId }) {
  const fromUnit = UNITS[fromUnitId];
  const toUnit = UNITS[toUnitId];
  const baseValue = Big(value).times(fromUnit.scale).plus(fromUnit.offset);
  return baseValue.minus(toUnit.offset).div(toUnit.scale);
}

function formatSignificantDigits(value) {
  const roundedValue = value.prec(PRECISE_DIGIT_COUNT, Big.roundHalfUp);
  return roundedValue.toFixed(PRECISE_DIGIT_COUNT - 1 - roundedValue.e);
}

/**
 * Returns the result to 1 decimal as `text`. For a weight or volume that displays below 1,
 * `preciseText` holds 3 significant digits; otherwise it is null.
 */
export function formatConversion(conversion) {
  const result = convertValue(conversion);
  const needsPrecision =
    !isTemperatureUnit(conversion.toUnitId) &&
    result.gt(0) &&
    roundDecimal(result, RESULT_DECIMAL_COUNT) < 1;

  return {
    text: formatFixed(result, RESULT_DECIMAL_COUNT),
    preciseText: needsPrecision ? formatSignificantDigits(result) : null,
  };
}

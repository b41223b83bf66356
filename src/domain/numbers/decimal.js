import Big from 'big.js';

/** Rounds `value` (a number, numeric string or Big) half away from zero. Never returns -0. */
export function roundDecimal(value, decimalCount) {
  return Big(value).round(decimalCount, Big.roundHalfUp).toNumber() + 0;
}

/** Formats `value` with at most `decimalCount` decimals and no trailing zeros. */
export function formatDecimal(value, decimalCount) {
  return Big(roundDecimal(value, decimalCount)).toFixed();
}

/** Formats `value` with exactly `decimalCount` decimals. */
export function formatFixed(value, decimalCount) {
  return Big(roundDecimal(value, decimalCount)).toFixed(decimalCount);
}

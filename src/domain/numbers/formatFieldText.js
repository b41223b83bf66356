import Big from 'big.js';

/**
 * Returns `value` as a number field's text: with `decimalCount` decimals if given, otherwise exact.
 * It uses `decimalSeparator` because "1.125" is ambiguous where the separator is a comma.
 */
export function formatFieldText(value, decimalSeparator, decimalCount) {
  return Big(value).toFixed(decimalCount).replace('.', decimalSeparator);
}

import Big from 'big.js';

import { clamp } from './clamp';
import { parseNumber } from './parseNumber';

// A number rule is `{ label, min, max, unit?, step?, isRatio? }`. Its bounds are inclusive.

/** "Dose must be between 1 and 100 g." */
export function getRangeMessage({ label, min, max, unit }) {
  const suffix = unit === '%' || !unit ? (unit ?? '') : ` ${unit}`;
  return `${label} must be between ${min} and ${max}${suffix}.`;
}

function getAmbiguityMessage(text, decimalSeparator) {
  const typedText = text.trim();
  const replaceSeparator = (replacement) => typedText.replace(/[.,，．٫]/, replacement);
  return `“${typedText}” is ambiguous. Type ${replaceSeparator('')} or ${replaceSeparator(decimalSeparator)}.`;
}

function getErrorMessage(text, { value, error }, rule, decimalSeparator) {
  if (error === 'empty') return `Enter a number. ${getRangeMessage(rule)}`;
  if (error === 'invalid') return `Use digits only, like 12 or 12${decimalSeparator}5.`;
  if (error === 'ambiguous') return getAmbiguityMessage(text, decimalSeparator);
  return value < rule.min || value > rule.max ? getRangeMessage(rule) : null;
}

/** Reads a field. Returns `{ value, errorMessage, isEmpty }`; `value` is null unless it is valid. */
export function readNumber(text, rule, decimalSeparator = '.') {
  const parsed = parseNumber(text, { decimalSeparator, unit: rule.unit, isRatio: rule.isRatio });
  const errorMessage = getErrorMessage(text, parsed, rule, decimalSeparator);
  return {
    value: errorMessage ? null : parsed.value,
    errorMessage,
    isEmpty: parsed.error === 'empty',
  };
}

/** Returns `value` moved by one `rule.step` in `direction` (1 or -1), within the rule's bounds. */
export function stepNumber(value, direction, rule) {
  return clamp(Big(rule.step).times(direction).plus(value).toNumber(), rule.min, rule.max);
}

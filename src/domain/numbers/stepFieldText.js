import { formatFieldText } from './formatFieldText';
import { parseNumber } from './parseNumber';
import { stepNumber } from './readNumber';

/**
 * Returns a number field's `text` moved by one `rule.step`. An out-of-range number moves to the
 * nearest bound, and text that is not a number becomes `rule.startValue`, or one step from 0.
 */
export function stepFieldText(text, direction, rule, decimalSeparator) {
  const { value } = parseNumber(text, { decimalSeparator, unit: rule.unit });
  const shouldStart = value === null && rule.startValue !== undefined;
  return formatFieldText(
    shouldStart ? rule.startValue : stepNumber(value ?? 0, direction, rule),
    decimalSeparator
  );
}

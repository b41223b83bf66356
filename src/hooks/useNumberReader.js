import { useServices } from '../context/services';
import { readNumber } from '../domain/numbers/readNumber';

/** Returns `readNumber(text, rule)` bound to the device's decimal separator. */
export function useNumberReader() {
  // Each read of the locale is a native call, so one serves all of a form's fields.
  const { decimalSeparator } = useServices().locale;
  return (text, rule) => readNumber(text, rule, decimalSeparator);
}

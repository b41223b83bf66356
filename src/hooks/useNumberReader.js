import { useServices } from '../context/services';
import { readNumber } from '../domain/numbers/readNumber';

/** Returns `readNumber(text, rule)` bound to the device's decimal separator. */
export function useNumberReader() {
  const { locale } = useServices();
  return (text, rule) => readNumber(text, rule, locale.decimalSeparator);
}

import { getLocales } from 'expo-localization';

export const locale = {
  get decimalSeparator() {
    return getLocales()[0].decimalSeparator ?? '.';
  },

  /** The region's ISO 4217 currency code, or null. */
  get currencyCode() {
    return getLocales()[0].currencyCode;
  },
};

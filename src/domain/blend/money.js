import Big from 'big.js';

import { formatFixed } from '../numbers/decimal';

/**
 * `decimalCount` is the ISO 4217 exponent. Stored amounts depend on it, so it is fixed here and not
 * read from Intl, whose data differs between devices.
 */
export const CURRENCIES = {
  AUD: { name: 'Australian dollar', symbol: 'A$', decimalCount: 2 },
  BRL: { name: 'Brazilian real', symbol: 'R$', decimalCount: 2 },
  GBP: { name: 'British pound', symbol: '£', decimalCount: 2 },
  CAD: { name: 'Canadian dollar', symbol: 'C$', decimalCount: 2 },
  CLP: { name: 'Chilean peso', symbol: '$', decimalCount: 0 },
  CNY: { name: 'Chinese yuan', symbol: '¥', decimalCount: 2 },
  COP: { name: 'Colombian peso', symbol: '$', decimalCount: 2 },
  DKK: { name: 'Danish krone', symbol: 'kr', decimalCount: 2 },
  EUR: { name: 'Euro', symbol: '€', decimalCount: 2 },
  HKD: { name: 'Hong Kong dollar', symbol: 'HK$', decimalCount: 2 },
  INR: { name: 'Indian rupee', symbol: '₹', decimalCount: 2 },
  IDR: { name: 'Indonesian rupiah', symbol: 'Rp', decimalCount: 2 },
  JPY: { name: 'Japanese yen', symbol: '¥', decimalCount: 0 },
  KWD: { name: 'Kuwaiti dinar', symbol: 'KD', decimalCount: 3 },
  MXN: { name: 'Mexican peso', symbol: '$', decimalCount: 2 },
  NZD: { name: 'New Zealand dollar', symbol: 'NZ$', decimalCount: 2 },
  NOK: { name: 'Norwegian krone', symbol: 'kr', decimalCount: 2 },
  PLN: { name: 'Polish złoty', symbol: 'zł', decimalCount: 2 },
  SAR: { name: 'Saudi riyal', symbol: 'SR', decimalCount: 2 },
  SGD: { name: 'Singapore dollar', symbol: 'S$', decimalCount: 2 },
  ZAR: { name: 'South African rand', symbol: 'R', decimalCount: 2 },
  KRW: { name: 'South Korean won', symbol: '₩', decimalCount: 0 },
  SEK: { name: 'Swedish krona', symbol: 'kr', decimalCount: 2 },
  CHF: { name: 'Swiss franc', symbol: 'Fr', decimalCount: 2 },
  TRY: { name: 'Turkish lira', symbol: '₺', decimalCount: 2 },
  AED: { name: 'UAE dirham', symbol: 'Dh', decimalCount: 2 },
  USD: { name: 'US dollar', symbol: '$', decimalCount: 2 },
};

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+(?!\d))/g;

function getMinorUnitsPerMajor(currency) {
  return 10 ** CURRENCIES[currency].decimalCount;
}

/** Returns `amount` in minor units. The result is fractional if `amount` has too many decimals. */
export function convertToMinorUnits(amount, currency) {
  return Big(amount).times(getMinorUnitsPerMajor(currency)).toNumber();
}

export function convertToMajorUnits(amountMinor, currency) {
  return Big(amountMinor).div(getMinorUnitsPerMajor(currency)).toNumber();
}

/** Removes the symbol or the code of `currency` from an amount as typed: "20,50 €" or "USD 20". */
export function removeCurrencyMarks(text, currency) {
  const { symbol } = CURRENCIES[currency];
  // Every dollar is a plain "$" in its own country.
  const marks = [currency, symbol, ...(symbol.endsWith('$') ? ['$'] : [])];
  return marks.reduce((amountText, mark) => amountText.replace(mark, ''), text);
}

/** Formats `amountMinor` for display: 3600 JPY is "¥3,600". */
export function formatMoney(amountMinor, currency) {
  const { symbol, decimalCount } = CURRENCIES[currency];
  const amountText = formatFixed(convertToMajorUnits(amountMinor, currency), decimalCount);
  return `${symbol}${amountText.replace(THOUSANDS_BOUNDARY, ',')}`;
}

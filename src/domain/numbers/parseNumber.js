import Big from 'big.js';

const MAX_TEXT_LENGTH = 24;
const INVALID = { value: null, error: 'invalid' };

const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three digits that share one separator, then decimals after a different one.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// "1,000" is one thousand or one, depending on what the separator means to the user.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function normalizeCharacters(text) {
  return (
    text
      .normalize('NFKC')
      // The last hex digit of an Arabic-Indic or Persian digit's code point is its value.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/٫/g, '.')
      .replace(/[−–]/g, '-')
      .trim()
  );
}

function createResult(integerDigits, fractionDigits = '') {
  if (integerDigits === '' && fractionDigits === '') return INVALID;
  return { value: Number(`0${integerDigits}.${fractionDigits}0`), error: null };
}

function parseUnsigned(text, decimalSeparator) {
  const ambiguousMatch = text.match(AMBIGUOUS_PATTERN);
  if (ambiguousMatch && ambiguousMatch[1] !== decimalSeparator) {
    return { value: null, error: 'ambiguous' };
  }
  const plainMatch = text.match(PLAIN_PATTERN);
  if (plainMatch) return createResult(plainMatch[1], plainMatch[2]);
  const groupedMatch = text.match(GROUPED_PATTERN);
  if (groupedMatch) return createResult(groupedMatch[1].replace(/\D/g, ''), groupedMatch[3]);
  return INVALID;
}

function parseRatio(text, decimalSeparator) {
  const terms = text.split(':').map((term) => parseUnsigned(term.trim(), decimalSeparator));
  const [left, right] = terms;
  const failedTerm = terms.find((term) => term.error);
  if (failedTerm) return failedTerm;
  if (terms.length !== 2 || left.value === 0) return INVALID;
  return { value: Big(right.value).div(left.value).toNumber(), error: null };
}

function removeUnit(text, unit) {
  const hasUnit = unit && text.toLowerCase().endsWith(unit.toLowerCase());
  return hasUnit ? text.slice(0, -unit.length).trim() : text;
}

/**
 * Parses a number as people type it. `decimalSeparator` is the device's; `unit` may follow the
 * number; `isRatio` also accepts "1:2". Returns `{ value, error }`, where `error` is null, 'empty',
 * 'invalid' or 'ambiguous'.
 */
export function parseNumber(rawText, { decimalSeparator = '.', unit = '', isRatio = false } = {}) {
  const text = normalizeCharacters(rawText);
  if (text === '') return { value: null, error: 'empty' };
  if (text.length > MAX_TEXT_LENGTH) return INVALID;
  if (isRatio && text.includes(':')) return parseRatio(text, decimalSeparator);

  const unsignedText = removeUnit(text, unit).replace(/^[+-] */, '');
  const result = parseUnsigned(unsignedText, decimalSeparator);
  const isNegative = text.startsWith('-') && result.value > 0;
  return isNegative ? { value: -result.value, error: null } : result;
}

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../constants/limits';

// Zero-width spaces and direction marks. A number copied from Contacts is wrapped in the latter.
const INVISIBLE_PATTERN = /[\u200b\u202a-\u202e\u2066-\u2069]/g;

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Trims `text`, collapses its whitespace, composes its accents and drops invisible marks. */
export function normalizeLine(text) {
  return text.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function checkLength(value, maxLength) {
  const excessCount = countCodePoints(value) - maxLength;
  if (excessCount <= 0) return { value, errorMessage: null };
  const errorMessage = `Keep it to ${maxLength} characters. That's ${excessCount} too many.`;
  return { value: null, errorMessage };
}

/** Reads a one-line field. Returns `{ value, errorMessage }`, exactly one of which is null. */
export function readName(text, { isRequired = true, emptyMessage = 'Enter a name.' } = {}) {
  const value = normalizeLine(text);
  if (isRequired && value === '') return { value: null, errorMessage: emptyMessage };
  return checkLength(value, MAX_NAME_LENGTH);
}

/** Reads an optional multiline field. Returns `{ value, errorMessage }`, like `readName`. */
export function readNotes(text) {
  return checkLength(text.trim(), MAX_NOTES_LENGTH);
}

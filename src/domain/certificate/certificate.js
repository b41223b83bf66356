import { formatLongDate } from '../dates/formatDate';
import { parseLocalDate } from '../dates/localDate';
import { createFieldResult } from '../forms/fieldResults';
import { countCodePoints, normalizeLine } from '../text/readText';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;
const ID_LENGTH = 8;
const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CERTIFICATE_TITLE = 'Certificate of completion';
export const CERTIFICATE_STATEMENT = 'has passed all eight modules of the Demitasse barista course';

function getNameError(name) {
  const length = countCodePoints(name);
  if (length < MIN_NAME_LENGTH || length > MAX_NAME_LENGTH) {
    return `Enter a name of ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters.`;
  }
  return /\p{L}/u.test(name) ? null : 'A name needs at least one letter.';
}

/** Reads the "Full name" field. Returns `{ value, errorMessage }`, exactly one of which is null. */
export function readFullName(text) {
  const name = normalizeLine(text);
  return createFieldResult(name, getNameError(name));
}

export function createCertificateId(getRandomNumber) {
  const getCharacter = () =>
    CROCKFORD_ALPHABET[Math.floor(getRandomNumber() * CROCKFORD_ALPHABET.length)];
  return Array.from({ length: ID_LENGTH }, getCharacter).join('');
}

/** Returns the time of the last module's first pass, or null while any of `modules` has none. */
export function getCompletionTime(modules, attempts) {
  const firstPasses = modules.map((module) =>
    attempts.find((attempt) => attempt.moduleId === module.id && attempt.passed)
  );
  if (firstPasses.includes(undefined)) return null;
  return firstPasses
    .map((attempt) => attempt.takenAt)
    .sort()
    .at(-1);
}

/** Formats the date part of `issuedAt`, which does not change when the phone changes time zone. */
export function formatIssueDate(issuedAt) {
  return formatLongDate(parseLocalDate(issuedAt.slice(0, 10)));
}

import { addDays, toLocalDate } from '../dates/localDate';
import { combineFieldResults, createFieldResult } from '../forms/fieldResults';
import { readName } from '../text/readText';

const DEFAULT_START_OFFSET_DAYS = 7;
const DEFAULT_END_OFFSET_DAYS = 21;

// Both patterns only catch typing slips. The provider is the judge of what it can reach.
const CONTACT_RULES = {
  email: {
    pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
    message: 'Enter an email address, like name@example.com.',
  },
  phone: {
    pattern: /^\(?\+?(?:[ ()./\u2010-\u2013-]*\d){7,15}$/,
    message: 'Enter a phone number, with its area code.',
  },
};

/** Returns 'email' or 'phone' for a valid `contact`. */
export function getContactMethod(contact) {
  return contact.includes('@') ? 'email' : 'phone';
}

export function createDefaultInputs(name, nowMs) {
  const today = toLocalDate(nowMs);
  return {
    name,
    contactMethod: 'email',
    email: '',
    phone: '',
    windowFrom: addDays(today, DEFAULT_START_OFFSET_DAYS),
    windowTo: addDays(today, DEFAULT_END_OFFSET_DAYS),
    city: '',
  };
}

export function createInputsFromRequest({ name, contact, windowFrom, windowTo, city }) {
  const contactMethod = getContactMethod(contact);
  const contacts = { email: '', phone: '', [contactMethod]: contact };
  return { name, contactMethod, ...contacts, windowFrom, windowTo, city };
}

/** Sets the window's first date, and moves its last date if that would come earlier. */
export function setWindowFrom(inputs, windowFrom) {
  const windowTo = inputs.windowTo < windowFrom ? windowFrom : inputs.windowTo;
  return { ...inputs, windowFrom, windowTo };
}

export function hasWindowStartPassed({ windowFrom }, nowMs) {
  return windowFrom < toLocalDate(nowMs);
}

function readContact(text, contactMethod) {
  const { pattern, message } = CONTACT_RULES[contactMethod];
  const result = readName(text, { emptyMessage: message });
  if (result.errorMessage) return result;
  return createFieldResult(result.value, pattern.test(result.value) ? null : message);
}

/** Validates `inputs`. Returns `{ values, errorMessages }`, where `values` is null if invalid. */
export function readExamInputs(inputs, nowMs) {
  const { contactMethod, windowFrom, windowTo } = inputs;
  return combineFieldResults({
    name: readName(inputs.name, { emptyMessage: 'Enter your name.' }),
    contact: readContact(inputs[contactMethod], contactMethod),
    windowFrom: createFieldResult(
      windowFrom,
      hasWindowStartPassed(inputs, nowMs) ? 'Choose today or a later date.' : null
    ),
    windowTo: createFieldResult(
      windowTo,
      windowTo < windowFrom ? 'Choose a date on or after the earliest date.' : null
    ),
    city: readName(inputs.city, { emptyMessage: "Enter the city where you'd take the exam." }),
  });
}

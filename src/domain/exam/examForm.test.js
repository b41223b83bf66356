import {
  createDefaultInputs,
  createInputsFromRequest,
  readExamInputs,
  setWindowFrom,
} from './examForm';

const NOW_MS = new Date(2027, 2, 2, 23, 59).getTime();
const INPUTS = { ...createDefaultInputs('Ana', NOW_MS), email: 'ana@example.com', city: 'Leeds' };

const readValues = (overrides) => readExamInputs({ ...INPUTS, ...overrides }, NOW_MS).values;
const readErrors = (overrides) => readExamInputs({ ...INPUTS, ...overrides }, NOW_MS).errorMessages;

test('proposes a window from one to three weeks ahead', () => {
  expect(INPUTS).toMatchObject({ windowFrom: '2027-03-09', windowTo: '2027-03-23' });
});

test('accepts a window of today only', () => {
  const dates = { windowFrom: '2027-03-02', windowTo: '2027-03-02' };

  expect(readValues(dates)).toMatchObject(dates);
});

test('rejects a window that starts yesterday', () => {
  expect(readValues({ windowFrom: '2027-03-01' })).toBeNull();
  expect(readErrors({ windowFrom: '2027-03-01' }).windowFrom).toBe('Choose today or a later date.');
});

test('rejects a window that ends before it starts', () => {
  expect(readValues({ windowTo: '2027-03-08' })).toBeNull();
  expect(readErrors({ windowTo: '2027-03-08' }).windowTo).toBe(
    'Choose a date on or after the earliest date.'
  );
});

test('moves the last date when the first date passes it', () => {
  expect(setWindowFrom(INPUTS, '2027-04-01').windowTo).toBe('2027-04-01');
});

test.each(['name', 'email', 'city'])('rejects a blank %s', (fieldName) => {
  expect(readValues({ [fieldName]: ' ' })).toBeNull();
});

test.each(['ana', 'ana@example', 'ana @example.com'])('rejects the email address %j', (email) => {
  expect(readValues({ email })).toBeNull();
});

test.each(['+44 (0)113 496 0000', '(503) 555-0100', '5550100', '030/23125000'])(
  'accepts the phone number %j',
  (phone) => {
    expect(readValues({ contactMethod: 'phone', phone }).contact).toBe(phone);
  }
);

test.each(['12345', 'call me', 'ana@example.com'])('rejects the phone number %j', (phone) => {
  expect(readValues({ contactMethod: 'phone', phone })).toBeNull();
});

test('accepts a phone number pasted from Contacts', () => {
  const phone = '\u202a+1 503 555\u20110100\u202c';

  expect(readValues({ contactMethod: 'phone', phone }).contact).toBe('+1 503 555\u20110100');
});

test('reopens a request with its contact method', () => {
  const inputs = createInputsFromRequest({ ...readValues(), contact: '555 0100' });

  expect(inputs).toMatchObject({ contactMethod: 'phone', phone: '555 0100', email: '' });
});

import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

import { press, renderApp, typeText } from '../../../test/renderApp';
import { failWrites, readStoredData } from '../../../test/storage';

const DRAFT = {
  id: 'exam-1',
  name: 'Ana',
  contact: 'ana@example.com',
  windowFrom: '2027-03-09',
  windowTo: '2027-03-23',
  city: 'Leeds',
  status: 'draft',
  at: '2027-03-01T12:00:00.000Z',
};

beforeEach(() => {
  MailComposer.isAvailableAsync.mockResolvedValue(true);
  MailComposer.composeAsync.mockResolvedValue({ status: 'sent' });
});

async function fillForm() {
  await renderApp({ path: '/exam' });
  await typeText('Name', 'Ana');
  await typeText('Email address', 'ana@example.com');
  await typeText('City', 'Leeds');
}

async function submitForm() {
  await fillForm();
  await press('Send request');
}

function renderRequestList(overrides) {
  return renderApp({ path: '/exam/requests', data: { examRequest: [{ ...DRAFT, ...overrides }] } });
}

const readStatuses = async () => (await readStoredData('examRequest')).map(({ status }) => status);

describe('form', () => {
  test('opens the composer pre-filled and addressed to the provider', async () => {
    await submitForm();

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: ['exams@demitasse.example'],
      subject: 'Exam request: Ana',
      body: expect.stringContaining('Dates: 9 March 2027 to 23 March 2027\nCity: Leeds'),
    });
  });

  test('saves the draft before the composer closes', async () => {
    MailComposer.composeAsync.mockReturnValue(new Promise(() => {}));

    await submitForm();

    expect(await readStatuses()).toEqual(['draft']);
  });

  test('does not open the composer when the draft cannot be saved', async () => {
    failWrites('examRequest');

    await submitForm();

    expect(screen.getByText(/couldn't save/)).toBeOnTheScreen();
    expect(MailComposer.composeAsync).not.toHaveBeenCalled();
  });

  test('shows the errors of a blank form and saves nothing', async () => {
    await renderApp({ path: '/exam' });

    await press('Send request');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(await readStoredData('examRequest')).toBeUndefined();
  });

  test('stores the local date that the picker reports', async () => {
    await fillForm();
    await press(/^Earliest date/);

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 2, 14));
    await press('Send request');

    expect(await readStoredData('examRequest')).toMatchObject([{ windowFrom: '2027-03-14' }]);
  });
});

describe('composer result', () => {
  if (Platform.OS === 'ios') {
    test.each([
      ['sent', 'sent'],
      ['saved', 'draft'],
      ['cancelled', 'draft'],
    ])('stores the result %s as %s', async (status, expectedStatus) => {
      MailComposer.composeAsync.mockResolvedValue({ status });

      await submitForm();

      expect(await readStatuses()).toEqual([expectedStatus]);
    });
  } else {
    test.each([
      ['Yes, I sent it', 'sent'],
      ['Not yet', 'draft'],
    ])('stores the answer "%s" as %s', async (answer, expectedStatus) => {
      await submitForm();

      await press(answer);

      expect(await readStatuses()).toEqual([expectedStatus]);
    });
  }

  test('keeps the draft when the composer fails to open', async () => {
    MailComposer.composeAsync.mockRejectedValue(new Error('Cannot send mail'));

    await submitForm();

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(await readStatuses()).toEqual(['draft']);
  });
});

describe('with no mail app', () => {
  beforeEach(() => MailComposer.isAvailableAsync.mockResolvedValue(false));

  test('keeps the request as a draft', async () => {
    await submitForm();

    expect(screen.getByText('No mail app is set up')).toBeOnTheScreen();
    expect(await readStatuses()).toEqual(['draft']);
  });

  test('copies the summary', async () => {
    await submitForm();

    await press('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^To: exams@demitasse\.example\n.*City: Leeds/s)
    );
  });

  test('replaces a draft that is edited', async () => {
    await renderRequestList();
    await press('Send request for Leeds');
    await press('Edit');

    await typeText('City', 'York');
    await press('Send request');

    expect(await readStoredData('examRequest')).toMatchObject([{ id: 'exam-1', city: 'York' }]);
  });
});

describe('list', () => {
  test('retries a draft', async () => {
    await renderRequestList();

    await press('Send request for Leeds');

    expect(MailComposer.composeAsync).toHaveBeenCalledTimes(1);
  });

  test('asks for new dates instead of sending a draft whose window has started', async () => {
    await renderRequestList({ windowFrom: '2027-03-01' });

    await press('Send request for Leeds');

    expect(screen.getByText('Time for new dates')).toBeOnTheScreen();
    expect(MailComposer.composeAsync).not.toHaveBeenCalled();
  });

  test('deletes a draft after confirmation', async () => {
    await renderRequestList();

    await press('Delete Leeds');
    await press('Delete');

    expect(await readStoredData('examRequest')).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { createCourseSamples } from '../../../dev/samples/course';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { failWrites, readStoredData } from '../../../test/storage';

beforeEach(() => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  fontFile.write('font');
  const asset = { downloaded: true, localUri: fontFile.uri, downloadAsync: async () => asset };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
});

function renderCertificate({ passedCount = 8, billing } = {}) {
  return renderApp({
    path: '/certificate',
    billing,
    data: createCourseSamples(Date.now(), { passedCount, extraLessonCount: 0 }),
  });
}

async function sharePdf(fullName) {
  await typeText('Full name', fullName);
  await press('Share PDF');
}

const readSharedFile = () => new File(Sharing.shareAsync.mock.lastCall[0]).text();

test('acceptance check 6: certificate', async () => {
  await renderCertificate();

  await sharePdf('Ana Lima');

  const { id } = await readStoredData('certificate');
  expect(Sharing.shareAsync.mock.lastCall[0]).toMatch(/\.pdf$/);
  expect(await readSharedFile()).toMatch(new RegExp(`Ana Lima.*1 March 2027.*${id}`, 's'));
});

test('asks expo-print for a landscape Letter page', async () => {
  await renderCertificate();

  await sharePdf('Ana Lima');

  expect(Print.printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 792, height: 612 });
});

test('embeds the three fonts', async () => {
  await renderCertificate();

  await sharePdf('Ana Lima');

  expect((await readSharedFile()).match(/base64,Zm9udA==/g)).toHaveLength(3);
});

test('keeps the id and the date when the name changes', async () => {
  await renderCertificate();
  await sharePdf('Ana Lima');
  const original = await readStoredData('certificate');

  jest.setSystemTime(new Date(2027, 5, 1));
  await renderApp({ path: '/certificate' });
  await sharePdf('李明');

  expect(await readStoredData('certificate')).toEqual({ ...original, fullName: '李明' });
});

test('disables sharing for a one-letter name', async () => {
  await renderCertificate();

  await typeText('Full name', 'A');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('shares nothing if the certificate cannot be stored', async () => {
  await renderCertificate();
  failWrites('certificate');

  await sharePdf('Ana Lima');

  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test('shows no error when the print dialog is closed', async () => {
  await renderCertificate();
  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await typeText('Full name', 'Ana Lima');
  await press('Print');

  expect(Print.printAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/couldn't make/)).toBeNull();
});

test('stays available after Pro lapses', async () => {
  await renderCertificate({ billing: 'expired' });

  expect(screen.getByText('You earned it')).toBeOnTheScreen();
});

test('lists what remains while it is locked', async () => {
  await renderCertificate({ passedCount: 7 });

  expect(screen.getByText('1 check to go')).toBeOnTheScreen();
  expect(screen.getByText('Café Operations')).toBeOnTheScreen();
});

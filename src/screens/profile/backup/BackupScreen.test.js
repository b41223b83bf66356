import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  createPhotoBytes,
  FIXTURE_PHOTO_NAMES,
  readBackupFixture,
  setPickedFile,
  writeFixtureWithPhotos,
} from '../../../../test/backup';
import { createReviewRecord } from '../../../../test/createReviewRecord';
import STORAGE_FIXTURE from '../../../../test/fixtures/storageVersion1.json';
import { listFiles, setAvailableBytes } from '../../../../test/mocks/memoryDisk';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';
import { failWrites, readAllKeys, readStoredData } from '../../../../test/storage';
import { photos } from '../../../services/photos';
import { BACKUP_MODELS } from '../../../storage/backup/backupModels';

const OLD_REVIEW = createReviewRecord({ photoPaths: ['old.jpg'] });

async function pressAndWait(name) {
  await press(name);
  await advanceTime(100);
}

async function exportFile() {
  await pressAndWait('Export a backup');
  return new File(Sharing.shareAsync.mock.lastCall[0]).bytes();
}

async function pickFile(bytes) {
  setPickedFile(bytes);
  await pressAndWait('Restore from a file');
}

async function renderWithOldReview() {
  await photos.writePhoto('old.jpg', createPhotoBytes('old'));
  await renderApp({ path: '/backup', data: { review: [OLD_REVIEW] } });
}

async function expectFixtureData() {
  for (const { name, key } of BACKUP_MODELS)
    expect(await readStoredData(name)).toEqual(STORAGE_FIXTURE[key].data);
  const photoBytes = await Promise.all(FIXTURE_PHOTO_NAMES.map(photos.readPhoto));
  expect(photoBytes.map((bytes) => [...bytes])).toEqual(
    FIXTURE_PHOTO_NAMES.map((name) => [...createPhotoBytes(name)])
  );
}

/** Returns the fixture, compressed again, with the entries of `changes` added or replaced. */
const editFixture = (changes) => zipSync({ ...unzipSync(readBackupFixture()), ...changes });

function editManifest(changes) {
  const manifest = JSON.parse(strFromU8(unzipSync(readBackupFixture())['manifest.json']));
  return editFixture({ 'manifest.json': strToU8(JSON.stringify({ ...manifest, ...changes })) });
}

function corruptPhoto() {
  const bytes = readBackupFixture();
  bytes[Buffer.from(bytes).indexOf(Buffer.from(createPhotoBytes(FIXTURE_PHOTO_NAMES[0]))) + 6] ^= 1;
  return bytes;
}

test('export, delete all and restore returns every record and photo', async () => {
  await writeFixtureWithPhotos();
  await renderApp({ path: '/backup' });
  const bytes = await exportFile();
  await press('Go back');
  await press('Delete all my data');
  await press('Delete');

  await press(/^Backup/);
  await pickFile(bytes);
  await pressAndWait('Replace my data');

  await expectFixtureData();
});

test.each([
  ['as exported', readBackupFixture],
  ['compressed by another tool', () => editFixture({})],
])('restores the version 1 fixture, %s', async (_, getBytes) => {
  await renderWithOldReview();

  await pickFile(getBytes());
  await pressAndWait('Replace my data');

  await expectFixtureData();
  expect(photos.listPhotos()).not.toContain('old.jpg');
});

test('shows what the file holds beside what it replaces', async () => {
  await renderWithOldReview();

  await pickFile(readBackupFixture());

  expect(screen.getByLabelText('Reviews: 1 on this phone, 4 in the file')).toBeOnTheScreen();
  expect(await readStoredData('review')).toEqual([OLD_REVIEW]);
});

test('exports everything else when one photo is missing', async () => {
  await writeFixtureWithPhotos();
  photos.deletePhotos([FIXTURE_PHOTO_NAMES[0]]);
  await renderApp({ path: '/backup' });

  const paths = Object.keys(unzipSync(await exportFile()));

  expect(paths.filter((path) => path.startsWith('photos/'))).toHaveLength(4);
  expect(screen.getByText(/except 1 photo/)).toBeOnTheScreen();
});

test('leaves no partial file when the disk fills during an export', async () => {
  await renderApp({ path: '/backup' });
  setAvailableBytes(500);

  await pressAndWait('Export a backup');

  expect(screen.getByText(/couldn't make the backup/)).toBeOnTheScreen();
  expect(listFiles()).toEqual([]);
});

test('keeps the existing data when a restore fails partway', async () => {
  await renderWithOldReview();
  await pickFile(readBackupFixture());
  failWrites('examRequest');

  await pressAndWait('Replace my data');

  expect(screen.getByText(/your data is as it was/)).toBeOnTheScreen();
  expect(await readStoredData('review')).toEqual([OLD_REVIEW]);
  expect(photos.listPhotos()).toEqual(['old.jpg']);
});

test.each([
  ['an empty file', () => new Uint8Array(), /isn't a Demitasse backup/],
  ['a text file', () => strToU8('Not an archive. '.repeat(9)), /isn't a Demitasse backup/],
  ['a foreign archive', () => zipSync({ 'notes.txt': strToU8('x') }), /isn't a Demitasse backup/],
  ['a truncated file', () => readBackupFixture().slice(0, -40), /incomplete or damaged/],
  ['a corrupt photo', corruptPhoto, /incomplete or damaged/],
  [
    'an invalid record',
    () => editFixture({ 'records/review.json': strToU8('{"version":1,"data":[{}]}') }),
    /incomplete or damaged/,
  ],
  ['a newer format', () => editManifest({ version: 2 }), /newer Demitasse/],
  [
    'a newer model version',
    () => editFixture({ 'records/review.json': strToU8('{"version":2,"data":[]}') }),
    /newer Demitasse/,
  ],
  [
    'an oversized entry',
    () => editFixture({ 'records/review.json': new Uint8Array(1_500_001) }),
    /too large/,
  ],
  [
    'a path outside the photos',
    () => editFixture({ 'photos/../a.jpg': strToU8('x') }),
    /doesn't belong/,
  ],
  [
    'an entitlement',
    () => editFixture({ 'records/entitlement.json': strToU8('{}') }),
    /doesn't belong/,
  ],
])('refuses %s and changes nothing', async (_, getBytes, message) => {
  await renderWithOldReview();
  const keysBefore = await readAllKeys();

  await pickFile(getBytes());

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readAllKeys()).toEqual(keysBefore);
  expect(photos.listPhotos()).toEqual(['old.jpg']);
});

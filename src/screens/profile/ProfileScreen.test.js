import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createCachedEntitlement } from '../../../dev/seed';
import { writeFixtureWithPhotos } from '../../../test/backup';
import { listFiles } from '../../../test/mocks/memoryDisk';
import { press, renderApp } from '../../../test/renderApp';
import { failReads } from '../../../test/storage';
import { getExportFile } from '../../services/files';

test.each([
  ['none', 'Free plan'],
  ['yearly', 'Pro, yearly plan'],
  ['expired', 'Pro has ended'],
])('shows the subscription status for billing mode %s', async (billing, text) => {
  await renderApp({ path: '/profile', billing });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows when the grace period ends', async () => {
  const entitlement = {
    ...createCachedEntitlement('expired', Date.now()),
    expiresAt: new Date(2027, 2, 1, 12).toISOString(),
  };

  await renderApp({ path: '/profile', billing: 'unreachable', data: { entitlement } });

  expect(screen.getByText(/In grace until 4 March 2027/)).toBeOnTheScreen();
});

test('shows no progress figures when progress cannot be read', async () => {
  failReads('lessonProgress');

  await renderApp({ path: '/profile' });

  expect(screen.getByText(/couldn't read your lesson progress/)).toBeOnTheScreen();
  expect(screen.queryByText('Checks passed')).toBeNull();
});

describe('Delete all my data', () => {
  beforeEach(async () => {
    await writeFixtureWithPhotos();
    await AsyncStorage.setItem('demitasse.recovery.review.1', '{');
    getExportFile('certificate.pdf').write('pdf');
    await renderApp({ path: '/profile', billing: 'yearly' });
    await press('Delete all my data');
  });

  test('first says that the certificate goes and the subscription continues', () => {
    expect(screen.getByText(/certificate.*subscription continues/)).toBeOnTheScreen();
  });

  test('removes every key except the entitlement', async () => {
    await press('Delete');

    expect(await AsyncStorage.getAllKeys()).toEqual(['demitasse.entitlement']);
  });

  test('removes every photo and export', async () => {
    await press('Delete');

    expect(listFiles()).toEqual([]);
  });

  test('returns Learn to its first-launch state', async () => {
    await press('Delete');
    await press('Learn', 'tab');

    expect(screen.getByText('Start with Coffee Origins')).toBeOnTheScreen();
  });

  test('removes nothing if canceled', async () => {
    await press('Cancel');

    expect(await AsyncStorage.getAllKeys()).toContain('demitasse.review');
  });
});

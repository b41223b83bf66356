import { press } from '../support/app';
import { defineScreens } from './defineScreens';

const PROFILE = { path: '/profile', scenario: 'courseInProgress' };
const BACKUP = { path: '/backup', scenario: 'courseInProgress' };

async function pickFile(page, filePath, expectedText) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Restore from a file'),
  ]);
  await chooser.setFiles(filePath);
  await page.getByText(expectedText).waitFor();
}

const scrollToEnd = (page) => page.getByText(/^Demitasse \d/).scrollIntoViewIfNeeded();

defineScreens([
  { name: 'profile-fresh', path: '/profile' },
  { name: 'profile-in-progress', ...PROFILE, billing: 'yearly' },
  { name: 'profile-lapsed', ...PROFILE, billing: 'expired', prepare: scrollToEnd },
  { name: 'profile-delete', ...PROFILE, prepare: (page) => press(page, 'Delete all my data') },
  { name: 'backup', ...BACKUP },
  {
    name: 'backup-compare',
    path: '/backup',
    prepare: (page) => pickFile(page, 'test/fixtures/backupVersion1.zip', 'Replace my data'),
  },
  {
    name: 'backup-refused',
    ...BACKUP,
    prepare: (page) => pickFile(page, 'package.json', 'Nothing was changed'),
  },
]);

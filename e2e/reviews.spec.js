import { expect, test } from '@playwright/test';

import { openApp, press, typeText } from './support/app';

test('keeps a review and its photo after a reload', async ({ page }) => {
  await openApp(page, { path: '/reviews/new' });
  await typeText(page, 'Café name', 'Corner Bar');
  await press(page, '5 stars', 'radio');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photos');
  await (await fileChooser).setFiles('assets/photos/pouring-latte-art.webp');
  await press(page, 'Save review');
  await page.getByText('Review saved').waitFor();

  await page.reload();
  await press(page, /^Corner Bar/);

  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
});

test('shares a review card as an image', async ({ page }) => {
  await openApp(page, { path: '/reviews/review-1/share', scenario: 'courseInProgress' });
  const download = page.waitForEvent('download');

  await press(page, 'Share card');

  expect((await download).suggestedFilename()).toMatch(/^Review of Corner Bar\.jpe?g$/);
});

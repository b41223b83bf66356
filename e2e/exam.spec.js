import { expect, test } from '@playwright/test';

import { openApp, press, typeText } from './support/app';

test('shows the chosen dates in the summary of an exam request', async ({ page }) => {
  await openApp(page, { path: '/exam' });
  await typeText(page, 'Name', 'Ana');
  await typeText(page, 'Email address', 'ana@example.com');
  await typeText(page, 'City', 'Auckland');
  await press(page, /^Earliest date/);
  await page.getByLabel('Calendar').fill('2099-03-14');

  await press(page, 'Send request');

  await expect(page.getByText(/Dates: 14 March 2099\s+City: Auckland/)).toBeVisible();
});

import { expect, test } from '@playwright/test';

import { openApp, press } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

for (const tabName of ['Learn', 'Reviews']) {
  test(`a tap on the open ${tabName} tab scrolls it to the top`, async ({ page }) => {
    await openApp(page, { path: `/${tabName.toLowerCase()}`, scenario: 'courseInProgress' });
    const title = page.getByRole('heading', { name: tabName, exact: true });
    await title.hover();
    await page.mouse.wheel(0, 500);
    await expect(title).not.toBeInViewport();

    await press(page, tabName, 'tab');

    await expect(title).toBeInViewport();
  });
}

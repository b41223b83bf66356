import { expect, test } from '@playwright/test';

import { dragSlider, openApp, press, typeText } from './support/app';

test('acceptance check 9, cupping save: seven sliders dragged to 8 total 86 after a restart', async ({
  page,
}) => {
  await openApp(page, { path: '/tools/cupping' });
  await typeText(page, 'Sample name', 'Huila washed');

  // The lower sliders mount after the first frame, and `all` does not wait for them.
  await expect(page.getByRole('slider')).toHaveCount(7);
  for (const slider of await page.getByRole('slider').all()) await dragSlider(page, slider, 0.5);
  await press(page, 'Save');
  await page.getByRole('button', { name: 'Saved' }).waitFor();
  await page.reload();
  await press(page, 'Past sessions');

  await expect(page.getByRole('button', { name: /^Huila washed 86 points/ })).toBeVisible();
});

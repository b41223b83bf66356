import { expect, test } from '@playwright/test';

import { openApp, press } from './support/app';
import { doubleTextSize } from './support/doubleTextSize';

test.use({ viewport: { width: 320, height: 568 } });

test('acceptance check 7, Pro lock: Upgrade scrolls to its last link at twice the text size', async ({
  page,
}) => {
  await openApp(page, { path: '/tools', billing: 'none' });
  await press(page, 'Blend builder, needs Pro');
  await page.getByRole('button', { name: 'Subscribe yearly' }).waitFor();
  await page.evaluate(doubleTextSize);
  const lastLink = page.getByRole('button', { name: 'Privacy' });
  await expect(lastLink).not.toBeInViewport();

  // The wheel moves only what a finger can scroll; `scrollIntoView` also moves clipped content.
  await page.mouse.move(160, 284);
  await page.mouse.wheel(0, 10_000);

  await expect(lastLink).toBeInViewport({ ratio: 1 });
});

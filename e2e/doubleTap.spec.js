import { expect, test } from '@playwright/test';

import { openApp, press } from './support/app';

const TAP_GAP_MS = 150;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/**
 * Taps twice on the button `name`. The page times the gap and finds
 * what is under the finger, so a busy machine cannot stretch the gap into two separate taps.
 */
async function doubleTap(page, name) {
  const button = getButton(page, name);
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  const position = { clientX: x + width / 2, clientY: y + height / 2 };

  await page.evaluate(
    async ({ clientX, clientY, gapMs }) => {
      const tapPoint = () =>
        document
          .elementFromPoint(clientX, clientY)
          .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
      const waitMs = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

      // The shield of an earlier tap may still cover the point.
      while (!document.elementFromPoint(clientX, clientY).closest('button')) await waitMs(gapMs);
      tapPoint();
      await waitMs(gapMs);
      tapPoint();
    },
    { ...position, gapMs: TAP_GAP_MS }
  );
}

test('a double tap on Next lesson does not mark the next lesson done', async ({ page }) => {
  await openApp(page, { path: '/lessons/coffee-plant' });
  await press(page, 'Mark done');

  await doubleTap(page, 'Next lesson');

  await expect(getButton(page, 'Mark done')).toBeVisible();
});

test('a double tap on Start does not pause the timer', async ({ page }) => {
  await openApp(page, { path: '/tools/timer' });
  await press(page, 'V60', 'radio');

  await doubleTap(page, 'Start');

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a double tap on a delete button leaves its question open', async ({ page }) => {
  await openApp(page, { path: '/tools/calculator/recipes', scenario: 'courseInProgress' });

  await doubleTap(page, 'Delete House espresso');

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on a stepper steps twice', async ({ page }) => {
  await openApp(page, { path: '/tools/calculator' });

  await doubleTap(page, 'Increase dose');

  await expect(page.getByRole('textbox', { name: 'Dose', exact: true })).toHaveValue('19');
});

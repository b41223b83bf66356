import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { collectErrors, openApp } from '../support/app';
import { doubleTextSize } from '../support/doubleTextSize';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: LARGE_PHONE, isAudited: true },
  { name: 'dark', colorScheme: 'dark', viewport: LARGE_PHONE, isAudited: true },
  { name: 'small-light', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'small-dark', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'large-text', colorScheme: 'light', viewport: LARGE_PHONE, isTextDoubled: true },
];

const ANIMATION_SETTLE_MS = 250;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about hardware keyboards in a browser. A phone scrolls by touch or screen reader.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function captureVariant(page, { name, getTarget }, variant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  if (variant.isTextDoubled) await page.evaluate(doubleTextSize);
  await (getTarget?.(page) ?? page).screenshot({ path: `screenshots/${variant.name}/${name}.png` });
  if (variant.isAudited) expect.soft(await findSeriousViolations(page)).toEqual([]);
}

/**
 * Captures each of `screens` in every variant, and fails on a console error or a serious axe
 * violation. A screen is `{ name, path, billing, scenario, prepare(page), getTarget(page) }`.
 * Errors that contain its optional `expectedErrorText` do not fail it.
 * The environment variable VARIANTS (such as `light,dark`) selects a subset.
 */
export function defineScreens(screens) {
  const selectedNames = process.env.VARIANTS?.split(',');
  const variants = VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true);

  for (const screen of screens) {
    test(screen.name, async ({ page }) => {
      const errors = collectErrors(page);
      await openApp(page, screen);
      await screen.prepare?.(page);
      for (const variant of variants) await captureVariant(page, screen, variant);
      const { expectedErrorText } = screen;
      expect(
        errors.filter((text) => !expectedErrorText || !text.includes(expectedErrorText))
      ).toEqual([]);
    });
  }
}

import { expect, test } from '@playwright/test';
import fs from 'node:fs/promises';

import { openApp, press, typeText } from './support/app';

const FRAME_INNER_WIDTH = 680;

const NAMES = {
  short: 'Al',
  long: 'Wolfgang Maximiliano Guillaume de la Montagne-Featherstonhaw',
  widest: 'W'.repeat(60),
  'non-latin': '李明',
  markup: 'Ana <b>&</b> Co',
};

for (const [kind, fullName] of Object.entries(NAMES)) {
  test(`prints a ${kind} name inside the frame of one landscape page`, async ({
    page,
  }, testInfo) => {
    await openApp(page, { path: '/certificate', scenario: 'allModulesPassed' });
    await typeText(page, 'Full name', fullName);
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share PDF')]);

    await page.goto('about:blank');
    await page.setContent(await fs.readFile(await download.path(), 'utf8'));
    const pdf = await page.pdf({
      preferCSSPageSize: true,
      path: testInfo.outputPath('certificate.pdf'),
    });
    // The first element of the class is the certificate's title.
    const lines = await page
      .locator('.name')
      .evaluateAll((elements) =>
        elements
          .slice(1)
          .map((element) => ({ text: element.textContent, width: element.getBBox().width }))
      );

    expect(lines.map((line) => line.text).join(' ')).toBe(fullName);
    expect(Math.max(...lines.map((line) => line.width))).toBeLessThan(FRAME_INNER_WIDTH);
    expect(pdf.toString('latin1').match(/\/MediaBox \[.*?\]/g)).toEqual([
      '/MediaBox [0 0 792 612]',
    ]);
  });
}

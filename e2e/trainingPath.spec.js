import { expect, test } from '@playwright/test';
import fs from 'node:fs/promises';

import outline from '../src/curriculum/generated/outline.json';
import { collectErrors, openApp, press, typeText } from './support/app';
import { takeCheck } from './support/learning';

async function completeModule(page, { lessonIds }) {
  await press(page, new RegExp(`^${outline.lessons.find(({ id }) => id === lessonIds[0]).title},`));
  for (const lessonId of lessonIds) {
    await expect(page).toHaveURL(`/lessons/${lessonId}`);
    await expect(page.getByTestId('lesson-diagram')).toBeVisible();
    await press(page, 'Mark done');
    await press(page, /^(Next lesson|Finish module)$/);
  }
  await press(page, 'Knowledge check');
  await takeCheck(page, 10);
  await press(page, /^(Next module|Get your certificate)$/);
}

test('a fresh install reaches the certificate with no request leaving localhost', async ({
  page,
}) => {
  test.setTimeout(600_000);
  const errors = collectErrors(page);
  const hostNames = new Set();
  page.on('request', (request) =>
    hostNames.add(new URL(request.url().replace(/^blob:/, '')).hostname)
  );

  await openApp(page, { path: '/' });
  await press(page, /^Coffee Origins/);
  for (const module of outline.modules) {
    if (module === outline.modules.find(({ isPro }) => isPro))
      await press(page, 'Subscribe yearly');
    await completeModule(page, module);
  }
  await typeText(page, 'Full name', 'Test Learner');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share PDF')]);

  expect(await fs.readFile(await download.path(), 'utf8')).toContain('Test Learner');
  expect([...hostNames]).toEqual(['localhost']);
  expect(errors).toEqual([]);
});

const { defineConfig } = require('@playwright/test');

const { BROWSER_OPTIONS } = require('./e2e/support/browser');

// PREVIEW_URL points at a running `npm run dev`. Without it, the static preview is served.
const PREVIEW_URL = process.env.PREVIEW_URL;
const PORT = 4173;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
  },
  webServer: PREVIEW_URL
    ? undefined
    : { command: `node e2e/support/servePreview.js ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
  ],
});

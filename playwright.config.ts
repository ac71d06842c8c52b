import { defineConfig } from '@playwright/test';

import { getLocalUrl, PORTS } from './dev/settings';
import { findChromium } from './test/e2e/support/chromium';

const SCENES = { testDir: 'test/screenshots', testMatch: '*.scenes.ts' };

// `npm run test:e2e` and `npm run screenshots` start the server and the preview, then Playwright.
export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: Number(process.env.E2E_WORKERS ?? 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getLocalUrl(PORTS.PREVIEW_PORT),
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Montevideo',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', ...SCENES, use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      ...SCENES,
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
});

import { test as baseTest, expect, type ConsoleMessage, type Page } from '@playwright/test';

import { TOKEN_STORAGE_KEY } from '../../../dev/preview/storageKeys';
import { STORED_SESSION_KEY } from '../../../src/services/storageKeys';
import { createBusiness, type Account, type Business } from './accounts';
import { NetworkControl } from './network';

const IGNORED_MESSAGES = [
  // Chromium logs every error status and failed connection, including those that the app handles.
  /^Failed to load resource/,
  // The tests turn reduced motion on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

interface Fixtures {
  /** A new business with one location, signed in as its owner. */
  business: Business;
  /** Loads the app signed in as `account`, or signed out without one. */
  openApp: (account?: Account) => Promise<void>;
  network: NetworkControl;
}

function isConsoleProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !IGNORED_MESSAGES.some(pattern => pattern.test(message.text()))
  );
}

async function emulateSafeAreas(page: Page): Promise<void> {
  const hasNotch = page.viewportSize()!.height > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => isConsoleProblem(message) && problems.push(message.text()));
    await emulateSafeAreas(page);
    await provide(page);
    expect([...new Set(problems)], 'errors and warnings in the console').toEqual([]);
  },

  business: async ({ page: _page }, provide) => provide(await createBusiness()),

  openApp: async ({ page }, provide) =>
    provide(async account => {
      // Storage belongs to an origin, and this small file opens the origin without the app.
      await page.goto('/leaflet.css');
      await page.evaluate(
        entries => {
          localStorage.clear();
          entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
        },
        Object.entries({
          [TOKEN_STORAGE_KEY]: account?.tokens ?? null,
          [STORED_SESSION_KEY]: account ? await account.api.get('/session') : null,
        }),
      );
      await page.goto('/');
    }),

  network: async ({ page }, provide) => provide(new NetworkControl(page)),
});

export { expect };

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import demoAccounts from '../../../dev/demo-accounts.json';
import { test as e2eTest, expect, signIn, type Account } from '../../e2e/support';
import { SCREENSHOT_DIRECTORY } from './contactSheets';

const MAX_SETTLE_ATTEMPTS = 5;

interface Fixtures {
  /** Loads the app signed in to the demo business, and returns the account. */
  openDemo: (role?: 'owner' | 'dispatcher' | 'viewer') => Promise<Account>;
  /** Saves `screenshots/<area>/<name>.png` and fails the scene on a serious axe violation. */
  capture: (name: string) => Promise<void>;
}

/** Returns a screenshot once images have loaded and two in a row are equal. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  let previous = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    const current = await page.screenshot({ animations: 'disabled' });
    if (current.equals(previous)) {
      break;
    }
    previous = current;
  }
  return previous;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    // This rule is about a desktop keyboard. A phone scrolls by touch.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export const test = e2eTest.extend<Fixtures>({
  openDemo: async ({ openApp }, provide) =>
    provide(async (role = 'owner') => {
      const { email } = demoAccounts.accounts.find(account => account.role === role)!;
      const account = await signIn(email, demoAccounts.password);
      await openApp(account);
      return account;
    }),

  capture: async ({ page }, provide, { file, project }) =>
    provide(async name => {
      const suffix = project.name.replace('screenshots', '');
      const directory = path.join(SCREENSHOT_DIRECTORY, path.basename(file, '.scenes.ts') + suffix);
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${name}.png`), await takeSettledScreenshot(page));
      if (!process.env.SKIP_AXE) {
        expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
      }
    }),
});

export * from '../../e2e/support/accounts';
export * from '../../e2e/support/api';
export * from '../../e2e/support/factories';
export { expect };

import type { Page } from '@playwright/test';

export async function openDevelopers(
  page: Page,
  section: 'API keys' | 'Webhooks' | 'Integrations',
): Promise<void> {
  await page.getByRole('tab', { name: 'Developers' }).click();
  await page.getByRole('radio', { name: section }).click();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

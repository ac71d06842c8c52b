import type { Page } from '@playwright/test';

/** Searches the open map picker for `text`, takes the result named `title`, and confirms it. */
export async function pickAddress(
  page: Page,
  text: string,
  kind: 'pickup' | 'drop-off',
  title: string = text,
): Promise<void> {
  const picker = page.getByRole('dialog', { name: 'Choose an address' });
  await picker.getByRole('searchbox', { name: 'Search address' }).fill(text);
  await picker.getByRole('button', { name: title }).first().click();
  await picker.getByRole('button', { name: `Confirm ${kind}` }).click();
}

import type { Page } from '@playwright/test';

/** Presses the topmost button, row or card that shows exactly `title` among its texts. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .last()
    .click();
}

export async function openMoreEntry(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressRow(page, title);
}

/** Fills the visible text fields by their labels. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option }).click();
}

import { expect, type Locator, type Page } from '@playwright/test';

/** The card of a numeric `reference`: a button, or a checkbox in selection mode. */
export function getDeliveryCard(page: Page, reference: string): Locator {
  const name = new RegExp(`^#${reference}, `);
  return page.getByRole('button', { name }).or(page.getByRole('checkbox', { name }));
}

export function getButton(page: Page | Locator, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Holds a card down until it is selected. */
export async function longPressDelivery(page: Page, reference: string): Promise<void> {
  const card = getDeliveryCard(page, reference);
  await card.hover();
  await page.mouse.down();
  await expect(card).toHaveAttribute('aria-checked', 'true');
  await page.mouse.up();
}

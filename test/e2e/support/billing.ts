import type { Page } from '@playwright/test';

import type { Business } from './accounts';
import { pickAddress } from './addresses';
import { buildDeliveryBody } from './factories';

const FREE_DELIVERY_LIMIT = 100;

export async function exhaustFreePlan(business: Business): Promise<void> {
  const items = Array.from({ length: FREE_DELIVERY_LIMIT }, () => buildDeliveryBody(business));
  await business.api.post('/deliveries/batch', { items });
}

/** Opens the form from Deliveries, fills it in for "Andrés Silva" and submits it. */
export async function submitNewDelivery(page: Page): Promise<void> {
  const createButton = page.getByRole('button', { name: 'Create delivery' }).last();
  await createButton.click();
  await page.getByRole('button', { name: /^Drop-off/ }).click();
  await pickAddress(page, 'Colonia 1325', 'drop-off');
  await page.getByLabel('Customer phone').fill('098 555 777');
  await page.getByLabel('Customer name').fill('Andrés Silva');
  await createButton.click();
}

export async function openBilling(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Billing/ }).click();
}

/** Taps the button `name` and returns the address that it opens in the browser. */
export async function readOpenedUrl(page: Page, name: RegExp): Promise<string> {
  const newPage = page.context().waitForEvent('page');
  await page.getByRole('button', { name }).click();
  const hostedPage = await newPage;
  await hostedPage.waitForURL(/\/billing\/pages\//);
  const url = hostedPage.url();
  await hostedPage.close();
  return url;
}

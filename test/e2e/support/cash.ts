import type { Page } from '@playwright/test';

import type { Business } from './accounts';
import { advanceDelivery, createDelivery } from './factories';

export async function deliverCash(
  business: Business,
  riderId: string,
  codAmount: string,
  codCollected = codAmount,
): Promise<void> {
  const delivery = await createDelivery(business, { riderId, codAmount });
  await advanceDelivery(business, delivery.id, 'delivered', { codCollected });
}

export async function openCash(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Cash/ }).click();
}

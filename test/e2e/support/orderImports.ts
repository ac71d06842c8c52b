import { expect, type Page } from '@playwright/test';
import { createHmac } from 'node:crypto';

import { API_URL } from './api';

export interface StoreCredentials {
  id: string;
  secret: string;
}

/** Sends a signed order, as WooCommerce does. */
export async function sendWooCommerceOrder(
  { id, secret }: StoreCredentials,
  orderId: number,
  address: string,
  fields: object = {},
): Promise<void> {
  const billing = {
    first_name: 'Ana',
    last_name: 'Prueba',
    phone: '099 555 014',
    address_1: address,
  };
  const body = JSON.stringify({ id: orderId, status: 'processing', billing, ...fields });
  const response = await fetch(`${API_URL}/store-connections/${id}/orders`, {
    method: 'POST',
    headers: {
      'X-WC-Webhook-Signature': createHmac('sha256', secret).update(body).digest('base64'),
    },
    body,
  });
  expect(response.status).toBe(200);
}

export async function chooseCsvFile(
  page: Page,
  lines: string[],
  buttonName: string | RegExp = 'Choose a CSV file',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer });
}

import type { Page } from '@playwright/test';
import { addMonths, format, getMonth, setDate, startOfMonth } from 'date-fns';

import { chooseCsvFile, sendWooCommerceOrder } from '../e2e/support/orderImports';
import { ApiClient, test } from './support';

const NEXT_MONTH = startOfMonth(addMonths(new Date(), 1));
// Month first, with a day that is a different valid month.
const AMBIGUOUS_DATE = format(
  setDate(NEXT_MONTH, getMonth(NEXT_MONTH) === 0 ? 2 : 1),
  'MM/dd/yyyy',
);
const FILE_LINES = [
  'Order;Customer;Phone;Address;Cash;Scheduled for;Salesperson',
  'A-201;Inés Núñez;099 555 014;Canelones 1920, apto 4;840,50;;Paula',
  'A-202;Tomás Viera;5,99E+10;Durazno 1440;;;Paula',
  'A-203;Florencia Ibarra;099 555 016;Maldonado 1325;1.250;;Diego',
  'A-204;Santiago Romero;099 555 017;Casa azul frente a la plaza;;;Diego',
  `A-205;Valentina Costa;099 555 018;Colonia 1325;;${AMBIGUOUS_DATE} 12:30;Diego`,
];

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function openIntegrations(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Developers' }).click();
  await page.getByRole('radio', { name: 'Integrations' }).click();
}

test('review queue', async ({ page, openDemo, capture, network }) => {
  await openDemo('dispatcher');
  await waitForText(page, /orders need attention/);
  await capture('banner');
  await clickButton(page, /orders need attention/);
  await waitForText(page, 'No phone');
  await capture('queue');
  await clickButton(page, /^Dismiss /);
  await capture('queue-dismiss');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Set pin/);
  await waitForText(page, 'Fix order');
  await capture('queue-form');
  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await waitForText(page, 'Nothing dismissed');
  await capture('queue-dismissed-empty');
  await page.getByRole('radio', { name: /Waiting/ }).click();
  await network.setOffline(true);
  await waitForText(page, /Offline/);
  await capture('queue-offline');
});

test('review queue states', async ({ page, business, openApp, capture, network }) => {
  const body = { platform: 'woocommerce', locationId: business.locationId };
  await sendWooCommerceOrder(await business.api.post('/store-connections', body), 727, 'Kiosco 5');
  await openApp(business);
  await network.stall('/order-imports');
  await clickButton(page, /needs attention/);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('queue-loading');
  await network.restore();
  await network.fail('/order-imports');
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await waitForText(page, 'Couldn’t load this');
  await capture('queue-error');
  await network.restore();
  await page.reload();
  await clickButton(page, /needs attention/);
  await clickButton(page, 'Dismiss WC-727');
  await clickButton(page, 'Dismiss order');
  await waitForText(page, 'An order from a shop');
  await capture('queue-empty');
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await waitForText(page, 'Put back');
  await capture('queue-dismissed');
});

test('CSV import', async ({ page, business, openApp, capture, network }) => {
  await openApp(business);
  await clickButton(page, 'Import orders');
  await waitForText(page, 'From spreadsheet');
  await capture('csv-start');
  await chooseCsvFile(page, ['Name,Phone', '"Inés,099']);
  await waitForText(page, 'Can’t import this file');
  await capture('csv-unreadable');
  await chooseCsvFile(page, ['Who,Call,Where', 'Inés,099555014,Colonia 1325'], 'Choose another');
  await waitForText(page, 'Which column is which?');
  await capture('csv-unknown-columns');

  await chooseCsvFile(page, FILE_LINES, /orders\.csv/);
  await waitForText(page, /which day is/);
  await capture('csv-questions');
  await page.getByRole('radio', { name: '4 March' }).click();
  await page.getByRole('radio', { name: '1.250,50' }).click();
  await page.getByRole('radio', { name: 'Ready 3' }).waitFor();
  await page.getByText('Tomás Viera').evaluate(row => row.scrollIntoView({ block: 'center' }));
  await capture('csv-rows');
  await clickButton(page, /^Columns/);
  await capture('csv-columns');
  await clickButton(page, 'Use these columns');

  const progress = { orderCount: 5, importedCount: 2, needsReviewCount: 1, pendingCount: 2 };
  await network.respond(/csv\/[\da-f-]{36}$/, { ...progress, duplicateCount: 0, skippedCount: 0 });
  await clickButton(page, 'Import 5 orders');
  await waitForText(page, 'Importing 3 of 5');
  await capture('csv-progress');
  await network.restore();
  await waitForText(page, '3 deliveries created');
  await capture('csv-complete');
});

test('connected shops', async ({ page, openDemo, capture }) => {
  await openDemo('owner');
  await openIntegrations(page);
  await waitForText(page, 'Your shops');
  await capture('shops');
  await clickButton(page, /Rambla online/);
  await waitForText(page, 'Local pickup');
  await capture('shop-orders');
  await clickButton(page, 'Disconnect shop');
  await capture('shop-disconnect');
});

test('connecting a shop', async ({ page, business, openApp, capture }) => {
  await openApp(business);
  await openIntegrations(page);
  await clickButton(page, 'Connect Shopify');
  await waitForText(page, 'Shop name');
  await capture('connect-form');
  await clickButton(page, 'Continue');
  await waitForText(page, 'Create two webhooks');
  await capture('connect-shopify');
  await clickButton(page, 'Back');
  await clickButton(page, 'Connect WooCommerce');
  await clickButton(page, 'Continue');
  await page.getByText('Repeat for').scrollIntoViewIfNeeded();
  await capture('connect-woocommerce');

  const [, { id }] = (await business.api.get('/store-connections')).items;
  await new ApiClient().send('POST', `/store-connections/${id}/orders`, { id: 1 });
  await page.getByText('The secret doesn’t match').waitFor();
  await page.getByRole('button', { name: 'Edit shop' }).scrollIntoViewIfNeeded();
  await capture('shop-wrong-secret');
});

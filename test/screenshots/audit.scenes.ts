import { openMoreEntry, pressRow } from '../e2e/support/interactions';
import { createDelivery, test } from './support';

test('demo log and filters', async ({ page, openDemo, capture }) => {
  await openDemo('owner');
  await openMoreEntry(page, 'Audit log');
  await page.getByText('Signed in').first().waitFor();
  await capture('log');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await capture('filters');
});

test('entry details', async ({ page, business, openApp, capture }) => {
  const delivery = await createDelivery(business, { codAmount: '840.00' });
  await business.api.patch(`/deliveries/${delivery.id}`, {
    version: delivery.version,
    size: 'L',
    codAmount: '910.50',
    itemsNote: '2 chivitos, no onion',
  });
  await openApp(business);
  await openMoreEntry(page, 'Audit log');

  await pressRow(page, 'Delivery edited · #1001');
  await capture('entry-edit');
  await page.keyboard.press('Escape');
  await pressRow(page, 'Delivery created · #1001');
  await capture('entry-creation');
  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: 'API' }).click();
  await page.getByText('No entries match').waitFor();
  await capture('no-results');
});

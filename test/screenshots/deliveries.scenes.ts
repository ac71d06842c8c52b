import { getButton, getDeliveryCard, longPressDelivery } from '../e2e/support';
import { createDelivery, createRider, test } from './support';

const ANY_CARD = { name: /^\S+, .+, \d\d:\d\d / };

test('tabs, search and filters', async ({ page, openDemo, capture }) => {
  await openDemo('dispatcher');
  await page.getByRole('button', ANY_CARD).first().waitFor();
  await capture('active');

  await page.getByRole('radio', { name: 'Completed' }).click();
  await page
    .getByRole('button', { name: /, Delivered, / })
    .first()
    .waitFor();
  await capture('completed');

  await page.getByRole('radio', { name: 'Failed / Cancelled' }).click();
  await page
    .getByRole('button', { name: /, Failed, / })
    .first()
    .waitFor();
  await capture('failed-cancelled');

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await capture('filters');

  await getButton(page, 'Show deliveries').click();
  await page.getByLabel('Reference or phone').fill('no such order');
  await page.getByText('No results').waitFor();
  await capture('no-results');
});

test('viewer and offline', async ({ page, openDemo, network, capture }) => {
  await openDemo('viewer');
  await page.getByRole('button', ANY_CARD).first().waitFor();
  await capture('viewer');

  await openDemo('owner');
  await page.getByRole('button', ANY_CARD).first().waitFor();
  await network.setOffline(true);
  await page.getByText(/^Offline/).waitFor();
  await capture('offline');
});

test('loading, error and empty', async ({ page, business, openApp, network, capture }) => {
  await network.stall('/deliveries');
  await openApp(business);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('loading');

  await network.fail('/deliveries');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await capture('error');

  await network.restore();
  await getButton(page, 'Retry').click();
  await page.getByText('No deliveries yet').waitFor();
  await capture('empty');
});

test('choosing a rider', async ({ page, openDemo, capture }) => {
  await openDemo('dispatcher');
  await page.getByRole('radio', { name: /^Unassigned/ }).click();
  await page
    .getByRole('button', { name: /^Assign rider/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: /Mateo/ }).waitFor();
  await capture('riders');
});

test('bulk actions', async ({ page, business, openApp, capture }) => {
  const rider = await createRider(business);
  await createDelivery(business, { mode: 'hybrid', riderId: rider.id, codAmount: '840' });
  await createDelivery(business, { mode: 'hybrid', customerName: 'Andrés Silva' });
  await createDelivery(business, {
    reference: 'SHOP-2027-000184-EXPRESS',
    customerName: 'María de los Ángeles Fernández Etcheverry',
    codAmount: '12480.50',
    scheduledAt: new Date(Date.now() + 26 * 3_600_000).toISOString(),
  });
  await openApp(business);
  await longPressDelivery(page, '1001');
  await getDeliveryCard(page, '1002').click();
  await capture('selection');

  await getButton(page, 'Hand over').click();
  await capture('hand-over');

  await getButton(page, 'Not now').click();
  await getButton(page, 'Send out').click();
  await getButton(page, 'Done').waitFor();
  await capture('bulk-results');

  await getButton(page, 'Done').click();
  await page.getByText('Scheduled for later').scrollIntoViewIfNeeded();
  await capture('scheduled');
});

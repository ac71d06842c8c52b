import type { Page } from '@playwright/test';

import { pickAddress } from '../e2e/support/addresses';
import { advanceDelivery, createDelivery, createRider, test } from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

async function dragMap(page: Page): Promise<void> {
  await page.mouse.move(120, 180);
  await page.mouse.down();
  await page.mouse.move(170, 230, { steps: 5 });
  await page.mouse.up();
}

test('new delivery', async ({ page, business, openApp, capture, network }) => {
  await createRider(business);
  await createDelivery(business);
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await page.getByLabel('Customer phone').waitFor();
  await capture('empty');

  await page.getByLabel('Customer phone').pressSequentially('099555');
  await getButton(page, /Lucía Pereira.*Use/).waitFor();
  await capture('repeat-customer');

  await getButton(page, /Lucía Pereira.*Use/).click();
  await page.getByText('Arrives by').waitFor();
  await capture('self');

  await page.getByRole('radio', { name: 'Platform' }).click();
  await page.getByText('Platform fee').waitFor();
  await capture('platform');

  await page.getByRole('radio', { name: 'Hybrid' }).click();
  await getButton(page, /Items note/).click();
  await page.getByLabel('Items note').fill('2 chivitos, 1 lemonade. Ring twice.');
  await page.getByLabel('Reference', { exact: true }).scrollIntoViewIfNeeded();
  await capture('hybrid-with-note');

  await getButton(page, 'Back').click();
  await page.getByText('Discard your changes?').waitFor();
  await capture('discard');

  await getButton(page, 'Keep editing').click();
  await network.stall('/deliveries');
  await getButton(page, 'Create delivery').click();
  await capture('saving');
});

test('errors', async ({ page, business, openApp, capture, network }) => {
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await page.getByLabel('Cash to collect').fill('1.005');
  await getButton(page, 'Create delivery').click();
  await page.getByText('Add the drop-off address.').waitFor();
  await capture('field-errors');

  await page.getByLabel('Cash to collect').fill('840');
  await page.getByLabel('Customer phone').fill('099 555 014');
  await page.getByLabel('Customer name').fill('Andrés Silva');
  await getButton(page, /Drop-off/).click();
  await pickAddress(page, '-34.5058, -56.1685', 'drop-off', '-34.5058');
  await page.getByText('Outside hyperlocal range').waitFor();
  await capture('out-of-range');

  await network.setOffline(true);
  await page
    .getByText(/Offline/)
    .last()
    .waitFor();
  await capture('offline');
});

test('loading and load error', async ({ page, business, openApp, capture, network }) => {
  await network.stall('/locations');
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('loading');

  await network.fail('/locations');
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await getButton(page, 'Retry').waitFor();
  await capture('load-error');
});

test('map picker', async ({ page, business, openApp, capture, network }) => {
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await getButton(page, /Drop-off/).click();
  const searchBox = page.getByRole('searchbox');
  await searchBox.waitFor();
  await capture('picker-start');

  await searchBox.fill('jose 1325');
  await getButton(page, /1325/).waitFor();
  await capture('picker-results');

  await searchBox.fill('Bulevar España 2431');
  await getButton(page, /Bulevar España.*Street/).click();
  await capture('picker-street');

  await dragMap(page);
  await page.getByText('The pin is at').waitFor();
  await capture('picker-moved');

  await searchBox.fill('Xyzzy');
  await page.getByText('No address matches').waitFor();
  await capture('picker-no-results');

  await network.fail('/geo/search');
  await searchBox.fill('Colonia');
  await page.getByText('Retry').waitFor();
  await capture('picker-error');
});

test('edit', async ({ page, business, openApp, capture }) => {
  const rider = await createRider(business);
  const { id, version } = await createDelivery(business, { riderId: rider.id, codAmount: '840' });
  await openApp(business);
  await page.getByText('Lucía Pereira').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit delivery').click();
  await page.getByText('Arrives by').waitFor();
  await capture('edit');

  await business.api.patch(`/deliveries/${id}`, { version, size: 'L' });
  await getButton(page, 'Save changes').click();
  await page.getByText('Someone else just changed').waitFor();
  await capture('edit-conflict');
});

test('try again', async ({ page, business, openApp, capture }) => {
  const rider = await createRider(business);
  const { id } = await createDelivery(business, { riderId: rider.id });
  await advanceDelivery(business, id, 'failed');
  await openApp(business);
  await page.getByRole('radio', { name: /Failed/ }).click();
  await getButton(page, /Try again/).click();
  await page.getByText('Arrives by').waitFor();
  await capture('try-again');
});

test('no courier and no location', async ({ page, business, openApp, capture, network }) => {
  await network.respond('/quotes', {
    distanceKm: 2.1,
    fee: '132.00',
    currency: 'UYU',
    etaAt: new Date().toISOString(),
    hasCourierNearby: false,
  });
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await getButton(page, /Drop-off/).click();
  await pickAddress(page, 'Colonia 1325', 'drop-off');
  await page.getByRole('radio', { name: 'Platform' }).click();
  await page.getByText('No courier is on shift').waitFor();
  await capture('no-courier');

  await network.respond('/locations', { items: [], nextCursor: null });
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await page.getByText('Add a pickup location first').waitFor();
  await capture('no-location');
});

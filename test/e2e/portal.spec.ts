import type { Page, Request } from '@playwright/test';

import {
  advanceDelivery,
  createDelivery,
  createRider,
  expect,
  test,
  type Business,
} from './support';
import { createPortalRider, getStopButton, setDevicePosition } from './support/portal';

/** Opens the portal of a rider who is on the way with one delivery. */
async function openStopInTransit(page: Page, business: Business, overrides: object = {}) {
  const rider = await createPortalRider(business);
  const delivery = await createDelivery(business, { riderId: rider.id, ...overrides });
  await advanceDelivery(business, delivery.id, 'in_transit');
  await page.goto(rider.url);
  return delivery;
}

async function confirmDelivery(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
}

test('a rider delivers with a photo and less cash than is due', async ({ page, business }) => {
  const { id } = await openStopInTransit(page, business, { codAmount: '19.99' });
  const photo = { name: 'door.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await getStopButton(page, 'Delivered').click();
  await page.getByLabel('Cash collected').fill('15,00');
  await page.getByLabel('Received by').clear();
  await page.getByLabel('Photo (optional)').setInputFiles(photo);
  await confirmDelivery(page);

  await expect(page.getByText('#1001 delivered')).toBeVisible();
  expect(await business.api.get(`/deliveries/${id}`)).toMatchObject({
    codCollected: '15.00',
    proofPhotoUrl: expect.any(String),
  });
});

test('only the PIN on the tracking page completes the stop', async ({ page, business }) => {
  await business.api.patch('/partner', { requiresDeliveryPin: true });
  const { trackingUrl } = await openStopInTransit(page, business);
  const tracking = await page.context().newPage();
  await tracking.goto(trackingUrl);
  const pin = (await tracking.getByRole('img', { name: /^PIN/ }).textContent())!.trim();
  await getStopButton(page, 'Delivered').click();

  await page.getByLabel('4-digit PIN').fill(pin === '0000' ? '1111' : '0000');
  await confirmDelivery(page);
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();

  await page.getByLabel('4-digit PIN').fill(pin);
  await confirmDelivery(page);
  await expect(page.getByText('#1001 delivered')).toBeVisible();
});

test('a failed stop needs a reason', async ({ page, business }) => {
  const { id } = await openStopInTransit(page, business);
  await getStopButton(page, 'Failed').click();

  await page.getByRole('button', { name: 'Mark as failed' }).click();
  await expect(page.getByText('Choose what went wrong.')).toBeVisible();

  await page.getByLabel('Wrong address').check();
  await page.getByRole('button', { name: 'Mark as failed' }).click();
  await expect(page.getByText('#1001 marked as failed')).toBeVisible();
  expect((await business.api.get(`/deliveries/${id}`)).failReason).toBe('wrong_address');
});

test('a save without a connection keeps the typed name', async ({ page, business, network }) => {
  await openStopInTransit(page, business);
  await getStopButton(page, 'Delivered').click();
  await page.getByLabel('Received by').fill('The doorman');

  await network.setOffline(true);
  await confirmDelivery(page);

  await expect(page.getByRole('dialog').getByText('No connection.')).toBeVisible();
  await expect(page.getByLabel('Received by')).toHaveValue('The doorman');
});

test('a reassigned stop leaves the rider’s page', async ({ page, business }) => {
  const { id } = await openStopInTransit(page, business);
  await expect(page.getByRole('article')).toBeVisible();

  const otherRider = await createRider(business, { name: 'Camila Ríos' });
  await business.api.post(`/deliveries/${id}/assign`, { riderId: otherRider.id });

  await expect(page.getByText('#1001 is no longer on your list')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('markup in a customer’s name stays text', async ({ page, business }) => {
  await openStopInTransit(page, business, { customerName: '<b>Ana</b>' });

  await expect(page.getByRole('article')).toContainText('<b>Ana</b>');
});

test('neither page sends its token to another address', async ({ page, business }) => {
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));
  await setDevicePosition(page, { lat: -34.91, lng: -56.165 });

  const { trackingUrl } = await openStopInTransit(page, business);
  await expect(page.getByText('Location shared while this page is open')).toBeVisible();
  await page.goto(trackingUrl);
  await expect(page.locator('#tiles img').first()).toBeVisible();

  const origins = new Set(requests.map(request => new URL(request.url()).origin));
  const referrers = requests.map(request => request.headers().referer ?? '');
  expect([...origins]).toEqual([new URL(trackingUrl).origin]);
  expect(referrers.filter(referrer => !/^$|\/static\//.test(referrer))).toEqual([]);
});

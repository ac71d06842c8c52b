import { execFileSync } from 'node:child_process';

import { SERVER_ROOT } from '../../dev/settings';
import { createPortalRider } from '../e2e/support/portal';
import { advanceDelivery, API_URL, createDelivery, test } from './support';

const HOUR_MS = 3_600_000;

// The server answers 503 only while its database is down, so the scene renders that template itself.
const RENDER_ERROR_PAGE_SCRIPT = `
from dropline.core.mobile_pages import render_mobile_page
print(render_mobile_page("tracking/unavailable.html", {"status_code": 503}).body.decode())`;

test('progress', async ({ page, business, network, capture }) => {
  const rider = await createPortalRider(business);
  await business.api.patch('/partner', { requiresDeliveryPin: true });
  const { id, trackingUrl } = await createDelivery(business, { codAmount: '840.00' });
  await page.goto(trackingUrl);
  await capture('received');

  await business.api.post(`/deliveries/${id}/assign`, { riderId: rider.id });
  await advanceDelivery(business, id, 'in_transit');
  const recordedAt = new Date().toISOString();
  await rider.api.post('/portal/position', { lat: -34.9085, lng: -56.1635, recordedAt });
  await page.getByText('location is live').waitFor();
  await capture('in-transit');

  await network.setOffline(true);
  await page.getByText('No connection').waitFor();
  await capture('offline');

  await network.setOffline(false);
  await business.api.post(`/deliveries/${id}/status`, {
    status: 'delivered',
    recipientName: 'Lucía',
    pinOverrideReason: 'No phone at hand',
  });
  await page.getByRole('heading', { name: 'Delivered' }).waitFor();
  await capture('delivered');
});

test('other states', async ({ page, business, capture }) => {
  const scheduledAt = new Date(Date.now() + 26 * HOUR_MS).toISOString();
  const scheduled = await createDelivery(business, { scheduledAt, reference: 'WC-2027-000727' });
  await page.goto(scheduled.trackingUrl);
  await capture('scheduled');

  await business.api.post(`/deliveries/${scheduled.id}/status`, { status: 'cancelled' });
  await page.reload();
  await capture('cancelled');

  const failed = await createDelivery(business, {
    riderId: (await createPortalRider(business)).id,
  });
  await advanceDelivery(business, failed.id, 'failed');
  await page.goto(failed.trackingUrl);
  await capture('failed');

  await page.goto(`${API_URL}/track/unknown`);
  await capture('not-found');
});

test('expired link', async ({ page, openDemo, capture }) => {
  const { api } = await openDemo();
  const lastDate = new Date(Date.now() - 72 * HOUR_MS).toISOString().slice(0, 10);
  const { items } = await api.get(`/deliveries?statusGroup=completed&to=${lastDate}&limit=1`);
  await page.goto(items[0].trackingUrl);
  await page.getByText('This link has expired').waitFor();
  await capture('expired');
});

test('server error', async ({ page, capture }) => {
  const url = `${API_URL}/track/any`;
  const body = execFileSync('poetry', ['run', 'python', '-c', RENDER_ERROR_PAGE_SCRIPT], {
    cwd: SERVER_ROOT,
  });
  await page.route(url, route => route.fulfill({ status: 503, contentType: 'text/html', body }));
  await page.goto(url);
  await capture('error');
});

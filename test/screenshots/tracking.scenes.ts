import { createPortalRider } from '../e2e/support/portal';
import { advanceDelivery, API_URL, createDelivery, test } from './support';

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
  const scheduledAt = new Date(Date.now() + 26 * 3600_000).toISOString();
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

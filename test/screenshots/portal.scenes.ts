import {
  addCourier,
  createPortalRider,
  getStopButton,
  REMOTE_PICKUP,
  setDevicePosition,
} from '../e2e/support/portal';
import { advanceDelivery, createDelivery, test } from './support';

const POSITION = { lat: -34.91, lng: -56.165 };

test('shift', async ({ page, business, network, capture }) => {
  const rider = await createPortalRider(business);
  await network.stall('/portal/shift');
  await page.goto(rider.url);
  await capture('loading');

  await network.restore();
  await network.fail('/portal/shift');
  await page.reload();
  await page.getByText('Can’t load your stops').waitFor();
  await capture('error');

  await network.restore();
  await page.reload();
  await page.getByText('You’re off shift').waitFor();
  await capture('off-shift');

  await page.getByRole('button', { name: 'Start shift' }).click();
  await page.getByText('Location is blocked').waitFor();
  await capture('location-blocked');

  await setDevicePosition(page, POSITION);
  await page.reload();
  await page.getByText('Location shared').waitFor();
  await capture('empty');

  await business.api.delete(`/riders/${rider.id}/portal-link`);
  await page.getByText('This link no longer works').waitFor();
  await capture('revoked');
});

test('stops', async ({ page, business, network, capture }) => {
  await business.api.patch('/partner', { requiresDeliveryPin: true });
  const rider = await createPortalRider(business);
  await rider.api.put('/portal/shift', { onShift: true });
  const riderId = rider.id;
  const { id } = await createDelivery(business, {
    riderId,
    codAmount: '840.00',
    itemsNote: '2 chivitos, 1 fries. Ring twice',
  });
  await createDelivery(business, {
    riderId,
    reference: 'WC-2027-000727',
    customerName: 'María de los Ángeles Etcheverry Goicoechea',
    dropAddress: 'Avenida General Rivera 2870, apartamento 1204, torre B, Pocitos',
    size: 'L',
  });
  await setDevicePosition(page, POSITION);
  await page.goto(rider.url);
  await page.getByText('Location shared').waitFor();
  await capture('to-pick-up');

  await advanceDelivery(business, id, 'in_transit');
  await getStopButton(page, 'Delivered').waitFor();
  await capture('on-the-way');

  await getStopButton(page, 'Delivered').click();
  await capture('deliver');

  const photo = { name: 'door.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await page.getByLabel('Photo (optional').setInputFiles(photo);
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  await page.getByText('Ask the customer for their PIN').waitFor();
  await capture('deliver-error');

  await page.keyboard.press('Escape');
  await getStopButton(page, 'Failed').click();
  await page.getByLabel('Customer unavailable').check();
  await capture('fail');

  await page.keyboard.press('Escape');
  await page.getByRole('switch').click();
  await capture('end-shift');

  await page.keyboard.press('Escape');
  await network.setOffline(true);
  await page.getByText('Offline – last updated').waitFor();
  await capture('offline');
});

test('courier', async ({ page, business, capture }) => {
  await business.api.patch(`/locations/${business.locationId}`, REMOTE_PICKUP);
  const courier = await addCourier('Diego Suárez');
  await setDevicePosition(page, REMOTE_PICKUP);
  await page.goto(courier.url);
  await page.getByRole('button', { name: 'Start shift' }).click();
  await page.getByText('Location shared').waitFor();
  const dropOff = { dropLat: REMOTE_PICKUP.lat + 0.01, dropLng: REMOTE_PICKUP.lng };
  const { id } = await createDelivery(business, { mode: 'platform', ...dropOff });
  await page.getByRole('article').waitFor();
  await capture('courier-job');

  await getStopButton(page, 'Decline').click();
  await capture('decline');

  await business.api.post(`/deliveries/${id}/status`, { status: 'cancelled' });
  await courier.api.put('/portal/shift', { onShift: false });
});

import { getButton, getDeliveryCard } from '../e2e/support';
import { createPortalRider } from '../e2e/support/portal';
import { advanceDelivery, createDelivery, createDeliveryInTransit, test } from './support';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

test('in transit', async ({ page, openDemo, network, capture }) => {
  await openDemo('dispatcher');
  await page
    .getByRole('button', { name: /, In transit, / })
    .first()
    .click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await page.getByText('OpenStreetMap').waitFor();
  await capture('in-transit');

  await page.getByText('Audit entries').scrollIntoViewIfNeeded();
  await capture('details');

  await network.setOffline(true);
  await page.getByRole('group', { name: 'Delivery map' }).scrollIntoViewIfNeeded();
  await capture('offline');
});

test('live position', async ({ page, business, openApp, capture }) => {
  const rider = await createPortalRider(business);
  const { id } = await createDelivery(business, { riderId: rider.id, codAmount: '840.00' });
  await advanceDelivery(business, id, 'in_transit');
  const recordedAt = new Date().toISOString();
  await rider.api.post('/portal/position', { lat: -34.9085, lng: -56.1635, recordedAt });
  await openApp(business);
  await getDeliveryCard(page, '1001').click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await page.getByText('OpenStreetMap').waitFor();
  await capture('live-position');
});

test('before pickup', async ({ page, business, openApp, capture }) => {
  await createDelivery(business, { mode: 'hybrid', itemsNote: '2 chivitos, 1 flan' });
  await openApp(business);
  await getDeliveryCard(page, '1001').click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await capture('created');

  await getButton(page, 'More actions').click();
  await capture('menu');

  await getButton(page, 'Cancel delivery').click();
  await capture('cancel');

  await getButton(page, 'Keep delivery').click();
  await getButton(page, 'Assign rider').click();
  await page.getByText('No active riders').waitFor();
  await capture('no-riders');

  await getButton(page, 'Hand to platform instead').click();
  await capture('hand-over');

  await page.getByRole('button', { name: /^Hand over for/ }).click();
  await getButton(page, 'Take back').waitFor();
  await capture('with-platform');
});

test('completing', async ({ page, business, openApp, capture }) => {
  await business.api.patch('/partner', { requiresDeliveryPin: true });
  await createDeliveryInTransit(business, { codAmount: '840' });
  await openApp(business);
  await getDeliveryCard(page, '1001').click();
  await getButton(page, 'Mark delivered').click();
  await capture('complete');

  await page.getByLabel('Cash collected').fill('800');
  await getButton(page, 'Complete without the PIN').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Camera').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getButton(page, 'Confirm delivery').click();
  await page.getByText('Say why there is no PIN.').waitFor();
  await capture('complete-errors');

  await page.getByLabel('Reason for skipping the PIN').fill('Phone had no battery');
  await getButton(page, 'Confirm delivery').click();
  await page.getByRole('img', { name: 'Proof of delivery photo' }).first().waitFor();
  await page.getByText('Cash collected').scrollIntoViewIfNeeded();
  await capture('delivered');
});

test('failing', async ({ page, business, openApp, network, capture }) => {
  await createDeliveryInTransit(business);
  await network.fail(/^\/deliveries\/.+/);
  await openApp(business);
  await getDeliveryCard(page, '1001').click();
  await page.getByText('Couldn’t refresh').waitFor();
  await capture('error');

  await network.restore();
  await getButton(page, 'Mark failed').click();
  await page.getByRole('radio', { name: 'Customer unavailable' }).click();
  await capture('fail');

  await getButton(page.getByRole('dialog'), 'Mark failed').click();
  await getButton(page, 'Try again').waitFor();
  await capture('failed');
});

test('long names and a large amount', async ({ page, business, openApp, capture }) => {
  await createDeliveryInTransit(business, {
    reference: 'SHOP-2027-000184-EXPRESS',
    customerName: 'María de los Ángeles Fernández Etcheverry',
    codAmount: '1250000.50',
  });
  await openApp(business);
  await page.getByRole('button', { name: /^SHOP-2027/ }).waitFor();
  await capture('long-names-card');

  await page.getByRole('button', { name: /^SHOP-2027/ }).click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await capture('long-names');
});

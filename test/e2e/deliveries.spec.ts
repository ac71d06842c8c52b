import {
  advanceDelivery,
  createDelivery,
  createDeliveryInTransit,
  createMember,
  createRider,
  expect,
  getButton,
  getDeliveryCard,
  longPressDelivery,
  test,
} from './support';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

test('acceptance check 1: a new account sees the empty state with a Create button', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);

  await expect(page.getByText('No deliveries yet')).toBeVisible();
  await expect(getButton(page, 'Create delivery')).toBeEnabled();
});

test('acceptance check 4: a delivery in transit cannot be cancelled', async ({
  page,
  business,
  openApp,
}) => {
  const delivery = await createDeliveryInTransit(business);
  await openApp(business);

  await getDeliveryCard(page, delivery.reference).click();
  await getButton(page, 'More actions').click();

  await expect(getButton(page, 'Change rider')).toBeVisible();
  await expect(getButton(page, 'Cancel delivery')).toHaveCount(0);
  const response = await business.api.send('POST', `/deliveries/${delivery.id}/status`, {
    status: 'cancelled',
  });
  expect(response.status).toBe(409);
});

test('acceptance check 10: a viewer has no Edit, Cancel or Assign action', async ({
  page,
  business,
  openApp,
}) => {
  const delivery = await createDelivery(business);
  await openApp(await createMember(business, 'viewer'));

  await getDeliveryCard(page, delivery.reference).click();

  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Cancel|Assign|More actions/ })).toHaveCount(
    0,
  );
});

test('acceptance check 11: offline shows the cached list and a banner, and disables Create', async ({
  page,
  business,
  openApp,
  network,
}) => {
  const delivery = await createDelivery(business);
  await openApp(business);
  await expect(getDeliveryCard(page, delivery.reference)).toBeVisible();

  await network.setOffline(true);

  await expect(page.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await expect(getDeliveryCard(page, delivery.reference)).toBeVisible();
  await expect(getButton(page, 'Create delivery')).toBeDisabled();
});

test('acceptance check 12: a handoff clears the rider, shows the platform job and is audited', async ({
  page,
  business,
  openApp,
}) => {
  const rider = await createRider(business);
  const delivery = await createDelivery(business, { mode: 'hybrid', riderId: rider.id });
  await openApp(business);
  await getDeliveryCard(page, delivery.reference).click();
  await expect(page.getByText(rider.name, { exact: true })).toBeVisible();

  await getButton(page, 'Hand to platform').click();
  await getButton(page, `Hand over for $${delivery.handoffFee}`).click();

  await expect(page.getByText('Platform job', { exact: true })).toBeVisible();
  const { riderId, platformJobId } = await business.api.get(`/deliveries/${delivery.id}`);
  expect(riderId).toBeNull();
  await expect(page.getByText(platformJobId)).toBeVisible();
  await expect(page.getByText(rider.name, { exact: true })).toHaveCount(0);
  const audit = await business.api.get(`/audit?targetId=${delivery.id}`);
  expect(audit.items).toContainEqual(expect.objectContaining({ action: 'delivery.handed_off' }));
});

test('a handed-over delivery can be taken back', async ({ page, business, openApp }) => {
  const delivery = await createDelivery(business, { mode: 'hybrid' });
  await business.api.post(`/deliveries/${delivery.id}/handoff`);
  await openApp(business);

  await getDeliveryCard(page, delivery.reference).click();
  await getButton(page, 'Take back').click();
  await getButton(page.getByRole('dialog'), 'Take back').click();

  await expect(page.getByRole('heading', { name: 'Needs a rider' })).toBeVisible();
});

test('a delivery completed with only a photo shows it as proof', async ({
  page,
  business,
  openApp,
}) => {
  const delivery = await createDeliveryInTransit(business);
  await openApp(business);
  await getDeliveryCard(page, delivery.reference).click();

  await getButton(page, 'Mark delivered').click();
  await page.getByLabel('Received by').clear();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByText('Photo added')).toBeVisible();
  await getButton(page, 'Confirm delivery').click();

  await expect(page.getByRole('img', { name: 'Proof of delivery photo' }).first()).toBeVisible();
});

test('completing with neither a photo nor a name says what is missing', async ({
  page,
  business,
  openApp,
}) => {
  const delivery = await createDeliveryInTransit(business);
  await openApp(business);

  await getButton(page, `Mark delivered, #${delivery.reference}`).click();
  await page.getByLabel('Received by').clear();
  await getButton(page, 'Confirm delivery').click();

  await expect(page.getByText('Add a photo or the name of who received it.')).toBeVisible();
});

test('a dispatcher overrides the PIN with a reason that the audit log keeps', async ({
  page,
  business,
  openApp,
}) => {
  await business.api.patch('/partner', { requiresDeliveryPin: true });
  const delivery = await createDeliveryInTransit(business);
  await openApp(business);

  await getButton(page, `Mark delivered, #${delivery.reference}`).click();
  await getButton(page, 'Complete without the PIN').click();
  await page.getByLabel('Reason for skipping the PIN').fill('Phone had no battery');
  await getButton(page, 'Confirm delivery').click();

  await expect(page.getByText(`#${delivery.reference} delivered`)).toBeVisible();
  expect(JSON.stringify(await business.api.get(`/audit?targetId=${delivery.id}`))).toContain(
    'Phone had no battery',
  );
});

test('a failed delivery moves to its tab with the reason and Try again', async ({
  page,
  business,
  openApp,
}) => {
  const delivery = await createDeliveryInTransit(business);
  await openApp(business);
  await getDeliveryCard(page, delivery.reference).click();

  await getButton(page, 'Mark failed').click();
  await page.getByRole('radio', { name: 'Wrong address' }).click();
  await getButton(page.getByRole('dialog'), 'Mark failed').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Failed / Cancelled' }).click();

  await expect(getDeliveryCard(page, delivery.reference)).toContainText('Wrong address');
  await expect(getButton(page, `Try again, #${delivery.reference}`)).toBeVisible();
});

test('a change made elsewhere arrives with the next poll', async ({ page, business, openApp }) => {
  const delivery = await createDelivery(business, { riderId: (await createRider(business)).id });
  await openApp(business);
  await expect(getDeliveryCard(page, delivery.reference)).toContainText('Assigned');

  await advanceDelivery(business, delivery.id, 'in_transit');

  await expect(getDeliveryCard(page, delivery.reference)).toContainText('In transit', {
    timeout: 30_000,
  });
});

test('search finds a finished delivery by a phone without its country code', async ({
  page,
  business,
  openApp,
}) => {
  const active = await createDelivery(business);
  const cancelled = await createDelivery(business, { customerPhone: '+598 91 234 567' });
  await business.api.post(`/deliveries/${cancelled.id}/status`, { status: 'cancelled' });
  await openApp(business);

  await page.getByLabel('Reference or phone').fill('091 234 567');

  await expect(getDeliveryCard(page, cancelled.reference)).toBeVisible();
  await expect(getDeliveryCard(page, active.reference)).toHaveCount(0);
});

test('a bulk action reports the result of each delivery', async ({ page, business, openApp }) => {
  const assigned = await createDelivery(business, { riderId: (await createRider(business)).id });
  const unassigned = await createDelivery(business);
  await openApp(business);

  await longPressDelivery(page, assigned.reference);
  await getDeliveryCard(page, unassigned.reference).click();
  await getButton(page, 'Send out').click();

  await expect(page.getByRole('heading', { name: '1 of 2 sent out' })).toBeVisible();
  await expect(page.getByText('Not possible in its current status or mode.')).toBeVisible();
});

test('a toast moves above a sheet that opens', async ({ page, business, openApp }) => {
  const delivery = await createDelivery(business, { riderId: (await createRider(business)).id });
  await openApp(business);
  await getButton(page, `Send out, #${delivery.reference}`).waitFor();
  // A fixed `Date.now` keeps the toast unexpired however slowly the sheet opens.
  await page.clock.setFixedTime(new Date());

  await getButton(page, `Send out, #${delivery.reference}`).click();
  await getButton(page, `Mark delivered, #${delivery.reference}`).click();

  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('#1001 sent out');
});

test('Connect via API opens the integration guides', async ({ page, business, openApp }) => {
  await openApp(business);

  await getButton(page, 'Connect via API').click();

  await expect(page.getByRole('radio', { name: 'Integrations' })).toBeChecked();
});

test('the header’s map button opens the live map', async ({ page, business, openApp }) => {
  await createDelivery(business);
  await openApp(business);

  await getButton(page, 'Live map').click();

  await expect(page.getByText('1 unassigned')).toBeVisible();
});

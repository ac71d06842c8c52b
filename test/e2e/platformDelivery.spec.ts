import type { Page } from '@playwright/test';

import { formatMoney } from '../../src/utils/money';
import { createDelivery, expect, test as baseTest } from './support';
import { addCourier, getStopButton, REMOTE_PICKUP, setDevicePosition } from './support/portal';

const CUSTOMER = { customerName: 'Andrés Silva', customerPhone: '099 555 321' };
const DROP_OFF = { dropLat: REMOTE_PICKUP.lat + 0.02, dropLng: REMOTE_PICKUP.lng };
const NEAR_DROP_OFF = { lat: DROP_OFF.dropLat - 0.006, lng: DROP_OFF.dropLng };

const test = baseTest.extend<{ courierUrl: string }>({
  courierUrl: async ({ page: _page }, provide) => {
    const courier = await addCourier('Diego Suárez');
    await provide(courier.url);
    // A courier who stayed on shift would take the job of the next run.
    await courier.api.put('/portal/shift', { onShift: false });
  },
});

function findVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('a courier takes a platform delivery from quote to delivered', async ({
  page: app,
  context,
  business,
  openApp,
  courierUrl,
}) => {
  test.slow();
  const { api, locationId } = business;
  await api.patch(`/locations/${locationId}`, REMOTE_PICKUP);
  // The form offers a repeat customer with the address and pin of the last delivery.
  await createDelivery(business, { ...CUSTOMER, ...DROP_OFF });
  const { fee, currency } = await api.post('/quotes', { locationId, ...DROP_OFF });
  const portal = await context.newPage();
  const tracking = await context.newPage();

  await test.step('the courier starts a shift', async () => {
    await setDevicePosition(portal, REMOTE_PICKUP);
    await portal.goto(courierUrl);
    await portal.getByRole('button', { name: 'Start shift' }).click();
    await expect(portal.getByText('Location shared while this page is open')).toBeVisible();
  });

  await test.step('the dispatcher sees the fee and creates the delivery', async () => {
    await openApp(business);
    await app.getByRole('button', { name: 'Create delivery' }).click();
    await app.getByLabel('Customer phone').fill(CUSTOMER.customerPhone);
    await app.getByRole('button', { name: CUSTOMER.customerName }).click();
    await app.getByRole('radio', { name: 'Platform' }).click();
    await expect(findVisibleText(app, formatMoney(fee, currency))).toBeVisible();
    await app.getByRole('button', { name: 'Create delivery' }).click();
  });

  await test.step('the job reaches the courier', async () => {
    await expect(portal.getByRole('article')).toContainText('Andrés Silva');
    await app.getByRole('button', { name: /^#1002, Andrés Silva/ }).click();
    await expect(findVisibleText(app, 'Waiting for Diego to pick up')).toBeVisible();
    await tracking.goto((await api.get('/deliveries?reference=1002')).items[0].trackingUrl);
    await expect(tracking.getByText('A rider will pick up your order.')).toBeVisible();
    await expect(tracking.locator('[data-marker="courier"]')).toBeHidden();
  });

  await test.step('the courier leaves with the order', async () => {
    await getStopButton(portal, 'Picked up').click();
    await getStopButton(portal, 'On the way').click();
    await expect(tracking.getByRole('heading')).toHaveText(/^Arriving in [89] min$/);
    await expect(tracking.locator('[data-marker="courier"]')).toBeVisible();
  });

  await test.step('the app and the tracking page follow the device', async () => {
    await setDevicePosition(portal, NEAR_DROP_OFF);
    await expect(tracking.getByRole('heading')).toHaveText(/^Arriving in [23] min$/);
    await expect(findVisibleText(app, /^Arriving in [23] min$/)).toBeVisible();
    await expect(app.getByRole('img', { name: 'Position of Diego Suárez' })).toBeVisible();
  });

  await test.step('the courier delivers', async () => {
    await getStopButton(portal, 'Delivered').click();
    await portal.getByRole('button', { name: 'Confirm delivery' }).click();
    await expect(portal.getByText('No stops right now')).toBeVisible();
    await expect(tracking.getByRole('heading')).toHaveText('Delivered');
    await expect(findVisibleText(app, 'Delivered on time')).toBeVisible();
    expect((await api.get('/deliveries?reference=1002')).items[0].feeFinal).toBe(fee);
  });
});

import type { Page } from '@playwright/test';

import { advanceDelivery, createDelivery, createRider, expect, pickAddress, test } from './support';

const POINT_45_KM_NORTH = '-34.5058, -56.1685';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

async function fillNewDelivery(page: Page, searchText: string, resultTitle: string) {
  await getButton(page, 'Create delivery').click();
  await getButton(page, /Drop-off/).click();
  await pickAddress(page, searchText, 'drop-off', resultTitle);
  await page.getByLabel('Customer phone').fill('099 555 014');
  await page.getByLabel('Customer name').fill('Andrés Silva');
}

async function openEditForm(page: Page) {
  await page.getByText('Lucía Pereira').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit delivery').click();
  await page.getByLabel('Customer name').waitFor();
}

test('acceptance check 2: a self-mode delivery appears as Active and created, with an audit entry', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);
  await fillNewDelivery(page, 'colonai 1325', 'Colonia 1325');
  await getButton(page, 'Create delivery').click();

  await expect(page.getByRole('radio', { name: /Active/ })).toBeChecked();
  await expect(page.getByText('Andrés Silva')).toBeVisible();
  await expect(page.getByText('Created', { exact: true })).toBeVisible();
  const [delivery] = (await business.api.get('/deliveries')).items;
  expect(delivery).toMatchObject({ mode: 'self', dropAddress: 'Colonia 1325, Centro' });
  const audit = await business.api.get(`/audit?targetId=${delivery.id}`);
  expect(audit.items).toMatchObject([{ action: 'delivery.created' }]);
});

test('acceptance check 3: a drop-off 45 km away is refused and nothing is saved', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);
  await fillNewDelivery(page, POINT_45_KM_NORTH, '-34.5058');
  await getButton(page, 'Create delivery').click();

  await expect(page.getByText('Not saved.')).toBeVisible();
  await expect(page.getByText('Outside hyperlocal range')).toBeVisible();
  await expect(page.getByLabel('Customer name')).toHaveValue('Andrés Silva');
  expect((await business.api.get('/deliveries')).items).toEqual([]);
});

test('creating for a repeat customer takes 4 taps', async ({ page, business, openApp }) => {
  const { dropAddress, dropLat, dropLng, customerName } = await createDelivery(business);
  await openApp(business);
  await page.getByText(customerName).waitFor();

  await getButton(page, 'Create delivery').click();
  await page.getByLabel('Customer phone').click();
  await page.keyboard.type('099555');
  await getButton(page, /Lucía Pereira.*Use/).click();
  await getButton(page, 'Create delivery').click();

  await expect(page.getByText('Delivery 1002 created')).toBeVisible();
  const { items } = await business.api.get('/deliveries?reference=1002');
  expect(items).toMatchObject([{ dropAddress, dropLat, dropLng, customerName }]);
});

test('a street needs a pin, which is then remembered', async ({ page, business, openApp }) => {
  await openApp(business);
  await getButton(page, 'Create delivery').click();
  await getButton(page, /Drop-off/).click();
  await page.getByRole('searchbox').fill('Bulevar España 2431');
  await getButton(page, /Bulevar España.*Street/).click();
  await expect(getButton(page, 'Confirm drop-off')).toBeDisabled();

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(215, 310, { steps: 5 });
  await page.mouse.up();
  await getButton(page, 'Confirm drop-off').click();
  await page.getByLabel('Customer phone').fill('099 555 014');
  await page.getByLabel('Customer name').fill('Andrés Silva');
  await getButton(page, 'Create delivery').click();
  await page.getByText('Delivery 1001 created').waitFor();

  const [pinned] = (await business.api.get('/deliveries')).items;
  const next = await createDelivery(business, {
    dropAddress: 'Bv. España 2431 apto 3, Montevideo',
    dropLat: null,
    dropLng: null,
  });
  expect(next).toMatchObject({ dropLat: pinned.dropLat, dropLng: pinned.dropLng });
});

test('a repeat after a lost response creates one delivery', async ({ page, business, openApp }) => {
  await openApp(business);
  await fillNewDelivery(page, 'Colonia 1325', 'Colonia 1325');
  await page.route(
    '**/deliveries',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Create delivery').click();
  await page.getByText('Can’t reach Dropline').waitFor();
  await getButton(page, 'Create delivery').click();

  await expect(page.getByText('Delivery 1001 created')).toBeVisible();
  expect((await business.api.get('/deliveries')).items).toHaveLength(1);
});

test('an edit keeps a change that someone else made meanwhile', async ({
  page,
  business,
  openApp,
}) => {
  const { id, version } = await createDelivery(business);
  await openApp(business);
  await openEditForm(page);
  await business.api.patch(`/deliveries/${id}`, { version, itemsNote: 'No onions' });

  await page.getByLabel('Cash to collect').fill('840');
  await getButton(page, 'Save changes').click();
  await page.getByText('Someone else just changed this delivery').waitFor();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await business.api.get(`/deliveries/${id}`)).toMatchObject({
    codAmount: '840.00',
    itemsNote: 'No onions',
  });
});

test('an edit assigns a rider and sets the time in the partner’s time zone', async ({
  page,
  business,
  openApp,
}) => {
  const rider = await createRider(business);
  const { id } = await createDelivery(business);
  const day = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  await openApp(business);
  await openEditForm(page);

  await getButton(page, /^Rider/).click();
  await page.getByRole('radio', { name: rider.name }).click();
  await getButton(page, /Items note/).click();
  await getButton(page, /Deliver at/).click();
  await page.getByTestId('date-time-input').fill(`${day}T13:30`);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await business.api.get(`/deliveries/${id}`)).toMatchObject({
    riderId: rider.id,
    scheduledAt: `${day}T16:30:00Z`,
  });
});

test('trying a failed delivery again creates a linked one', async ({ page, business, openApp }) => {
  const rider = await createRider(business);
  const failed = await createDelivery(business, { riderId: rider.id, codAmount: '19.99' });
  await advanceDelivery(business, failed.id, 'failed');
  await openApp(business);

  await page.getByRole('radio', { name: /Failed/ }).click();
  await getButton(page, /Try again/).click();
  await page.getByText('linked to 1001').waitFor();
  await getButton(page, 'Create delivery').click();

  await expect(page.getByText('Delivery 1002 created')).toBeVisible();
  const { items } = await business.api.get('/deliveries?reference=1002');
  expect(items).toMatchObject([{ retryOfId: failed.id, codAmount: '19.99', status: 'created' }]);
});

test('a second Try again names the attempt that exists', async ({ page, business, openApp }) => {
  const failed = await createDelivery(business, { riderId: (await createRider(business)).id });
  await advanceDelivery(business, failed.id, 'failed');
  await createDelivery(business, { retryOfId: failed.id });
  await openApp(business);

  await page.getByRole('radio', { name: /Failed/ }).click();
  await getButton(page, /Try again/).click();
  await getButton(page, /Already tried again as #1002/).click();

  await expect(page.getByRole('heading', { name: 'Needs a rider' })).toBeVisible();
});

test('a new delivery leaves the rider pill that would hide it', async ({
  page,
  business,
  openApp,
}) => {
  await createDelivery(business, { riderId: (await createRider(business)).id });
  await createDelivery(business);
  await openApp(business);
  await page.getByRole('radio', { name: 'Mateo 1' }).click();

  await fillNewDelivery(page, 'Colonia 1325', 'Colonia 1325');
  await getButton(page, 'Create delivery').click();

  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeChecked();
  await expect(getButton(page, /^#1003, /)).toBeVisible();
});

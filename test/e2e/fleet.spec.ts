import { ApiClient, createDelivery, createRider, expect, pickAddress, test } from './support';
import { fillFields, openMoreEntry, pressRow } from './support/interactions';

test('a rider is added, made inactive and deleted', async ({ page, business, openApp }) => {
  await openApp(business);
  await page.getByRole('tab', { name: 'Riders' }).click();

  await pressRow(page, 'Add rider');
  await fillFields(page, { Name: 'Camila Ríos', Phone: '099 555 002' });
  await pressRow(page, 'Save rider');
  await pressRow(page, 'Camila Ríos');
  await pressRow(page, 'Edit rider');
  await page.getByRole('switch', { name: 'Active' }).click();
  await pressRow(page, 'Save rider');
  await pressRow(page, 'Inactive');
  await pressRow(page, 'Delete rider');
  await pressRow(page, 'Delete rider');

  await expect(page.getByText('No riders yet')).toBeVisible();
});

test('a rider with an active delivery cannot be deleted', async ({ page, business, openApp }) => {
  await createDelivery(business, { riderId: (await createRider(business)).id });
  await openApp(business);

  await page.getByRole('tab', { name: 'Riders' }).click();
  await pressRow(page, '1 active delivery');
  await pressRow(page, 'Delete rider');
  await pressRow(page, 'Delete rider');

  await expect(page.getByText('Mateo has active deliveries.')).toBeVisible();
});

test('a shared rider link works until it is revoked', async ({ page, business, openApp }) => {
  await createRider(business);
  await openApp(business);
  await page.getByRole('tab', { name: 'Riders' }).click();

  await pressRow(page, 'Mateo Ruiz');
  await pressRow(page, 'Share rider link');
  const linkResponse = page.waitForResponse(/portal-link$/);
  await pressRow(page, 'Create link');
  const { url, token } = await (await linkResponse).json();
  await pressRow(page, 'Share link');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(url);
  await pressRow(page, 'Done');
  expect((await new ApiClient(token).send('GET', '/portal/shift')).status).toBe(200);

  await pressRow(page, 'Mateo Ruiz');
  await pressRow(page, 'Revoke rider link');
  await pressRow(page, 'Revoke link');
  await expect(page.getByText('No rider link')).toBeVisible();
  expect((await new ApiClient(token).send('GET', '/portal/shift')).status).toBe(401);
});

test('a location is added, renamed and deleted', async ({ page, business, openApp }) => {
  await openApp(business);
  await openMoreEntry(page, 'Locations');

  await page.getByRole('button', { name: 'Add location' }).click();
  await page.getByRole('button', { name: 'Address:' }).click();
  await pickAddress(page, 'Canelones 2160', 'pickup');
  await fillFields(page, { 'Location name': 'Second kitchen', 'Contact phone': '2400 0001' });
  await pressRow(page, 'Save location');
  await pressRow(page, 'Second kitchen');
  await pressRow(page, 'Edit location');
  await fillFields(page, { 'Location name': 'Cordón kitchen' });
  await pressRow(page, 'Save location');
  await pressRow(page, 'Cordón kitchen');
  await pressRow(page, 'Delete location');
  await pressRow(page, 'Delete location');

  await expect(page.getByText('Location deleted')).toBeVisible();
  expect((await business.api.get('/locations')).items).toMatchObject([{ label: 'Main kitchen' }]);
});

test('a location with an active delivery cannot be deleted', async ({
  page,
  business,
  openApp,
}) => {
  await createDelivery(business);
  await openApp(business);

  await openMoreEntry(page, 'Locations');
  await pressRow(page, 'Main kitchen');
  await pressRow(page, 'Delete location');
  await pressRow(page, 'Delete location');

  await expect(page.getByText('This location has active deliveries.')).toBeVisible();
});

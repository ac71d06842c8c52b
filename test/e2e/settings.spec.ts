import { createBusiness, createDelivery, expect, PASSWORD, signIn, test } from './support';
import { chooseOption, fillFields, openMoreEntry, pressRow } from './support/interactions';

test('business settings are saved', async ({ page, openApp }) => {
  const business = await createBusiness({ country: 'BR', currency: 'BRL' });
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Test Kitchen');
  await fillFields(page, { 'Business name': 'Cozinha Sul' });
  await chooseOption(page, 'Time zone', 'Sao Paulo');
  await page.getByRole('radio', { name: 'Platform' }).click();
  await pressRow(page, 'Save business');

  await expect(page.getByRole('button', { name: 'Cozinha Sul' })).toContainText(
    'Platform · Sao Paulo time',
  );
});

test('delivery rules reach the server', async ({ page, business, openApp }) => {
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await page.getByRole('switch', { name: 'Assign riders automatically' }).click();
  await page.getByRole('switch', { name: 'Require a delivery PIN' }).click();
  await pressRow(page, 'Automatic handoff');
  await page.getByRole('radio', { name: 'After 10 minutes' }).click();

  await expect
    .poll(async () => (await business.api.get('/session')).partner)
    .toMatchObject({ autoAssignRiders: true, requiresDeliveryPin: true, autoHandoffMinutes: 10 });
});

test('a notification toggle reaches the server', async ({ page, business, openApp }) => {
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Notifications');
  await page.getByRole('switch', { name: 'New invoices' }).click();

  await expect
    .poll(async () => (await business.api.get('/notifications/preferences')).items)
    .toContainEqual({ kind: 'invoice_issued', enabled: false });
});

test('a changed password signs in', async ({ page, business, openApp }) => {
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Change password');
  await fillFields(page, { 'Current password': PASSWORD, 'New password': 'another-password' });
  await pressRow(page, 'Save password');

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(signIn(business.email, 'another-password')).resolves.toBeDefined();
});

test('an active delivery blocks deletion and links to Deliveries', async ({
  page,
  business,
  openApp,
}) => {
  await createDelivery(business);
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Delete business');
  await expect(page.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  await pressRow(page, 'You have active deliveries');

  await expect(page.getByText('Lucía Pereira')).toBeVisible();
});

test('typing the name deletes the business and signs out', async ({ page, business, openApp }) => {
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Delete business');
  await fillFields(page, { 'Type “Test Kitchen” to confirm': 'Test Kitchen' });
  await pressRow(page, 'Delete permanently');

  await expect(page.getByText('Sign in to your business.')).toBeVisible();
  await expect(signIn(business.email, PASSWORD)).rejects.toThrow('invalid_credentials');
});

import { openMoreEntry, pressRow } from '../e2e/support/interactions';
import { createDelivery, createRider, test } from './support';

test('demo riders and locations', async ({ page, openDemo, network, capture }) => {
  await openDemo('dispatcher');
  await page.getByRole('tab', { name: 'Riders' }).click();
  await page.getByText(/\d+ on shift/).waitFor();
  await capture('riders');

  await openMoreEntry(page, 'Locations');
  await page.getByRole('button', { name: 'Add location' }).waitFor();
  await capture('locations');
  await page.getByRole('button', { name: '+598' }).first().click();
  await pressRow(page, 'Edit location');
  await capture('location-form');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Riders' }).click();
  await network.setOffline(true);
  await capture('riders-offline');
});

test('empty lists and the rider form', async ({ page, business, openApp, capture }) => {
  await business.api.delete(`/locations/${business.locationId}`);
  await openApp(business);
  await page.getByRole('tab', { name: 'Riders' }).click();
  await page.getByText('No riders yet').waitFor();
  await capture('riders-empty');
  await pressRow(page, 'Add rider');
  await pressRow(page, 'Save rider');
  await capture('rider-form-errors');

  await page.getByRole('button', { name: 'Back' }).click();
  await openMoreEntry(page, 'Locations');
  await page.getByText('No locations yet').waitFor();
  await capture('locations-empty');
});

test('rider sheets', async ({ page, business, openApp, capture }) => {
  const name = 'María de los Ángeles Fernández Etcheverry';
  await createDelivery(business, { riderId: (await createRider(business, { name })).id });
  await openApp(business);
  await page.getByRole('tab', { name: 'Riders' }).click();
  await pressRow(page, name);
  await pressRow(page, 'Share rider link');
  await capture('rider-link-create');
  await pressRow(page, 'Create link');
  await page.getByText('Send this link').waitFor();
  await capture('rider-link');
  await pressRow(page, 'Done');
  await pressRow(page, name);
  await capture('rider-menu');
  await pressRow(page, 'Delete rider');
  await pressRow(page, 'Delete rider');
  await page.getByText('has active deliveries').waitFor();
  await capture('rider-delete-refused');
});

test('riders loading and failed', async ({ page, business, openApp, network, capture }) => {
  await network.stall('/riders');
  await openApp(business);
  await page.getByRole('tab', { name: 'Riders' }).click();
  await capture('riders-loading');

  await network.fail('/riders');
  await openApp(business);
  await page.getByRole('tab', { name: 'Riders' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('riders-error');
});

test('location in use', async ({ page, business, openApp, capture }) => {
  await createDelivery(business);
  await openApp(business);
  await openMoreEntry(page, 'Locations');
  await page.getByText('Main kitchen').waitFor();
  await capture('location-card');
  await pressRow(page, 'Main kitchen');
  await pressRow(page, 'Delete location');
  await pressRow(page, 'Delete location');
  await page.getByText('has active deliveries').waitFor();
  await capture('location-delete-refused');
});

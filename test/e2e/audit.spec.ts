import { createDelivery, createMember, expect, getDeliveryCard, test } from './support';
import { chooseOption, openMoreEntry, pressRow } from './support/interactions';

test('an edit shows its changed fields in words', async ({ page, business, openApp }) => {
  const delivery = await createDelivery(business, { size: 'S' });
  await business.api.patch(`/deliveries/${delivery.id}`, { version: delivery.version, size: 'L' });
  await openApp(business);

  await openMoreEntry(page, 'Audit log');
  await pressRow(page, 'Delivery edited · #1001');

  await expect(page.getByRole('dialog')).toContainText('Parcel sizeBeforeSmallAfterLarge');
});

test('the category and actor filters combine', async ({ page, business, openApp }) => {
  const dispatcher = await createMember(business, 'dispatcher');
  await createDelivery(business);
  await createDelivery({ ...business, ...dispatcher });
  await openApp(business);

  await openMoreEntry(page, 'Audit log');
  await page.getByRole('radio', { name: 'Deliveries' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await chooseOption(page, 'Who', dispatcher.email);
  await pressRow(page, 'Show entries');

  await expect(page.getByRole('button', { name: '@example.com' })).toHaveText([/#1002/]);
});

test('a dispatcher opens the entries of one delivery', async ({ page, business, openApp }) => {
  await createDelivery(business);
  await openApp(await createMember(business, 'dispatcher'));

  await getDeliveryCard(page, '1001').click();
  await pressRow(page, 'Audit entries');

  await expect(page.getByText('Delivery created · #1001')).toBeVisible();
});

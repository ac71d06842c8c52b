import { readFile } from 'node:fs/promises';

import { advanceDelivery, createDelivery, createRider, expect, test } from './support';
import { deliverCash, openCash } from './support/cash';

test('totals delivered cash exactly and leaves out a failed delivery', async ({
  page,
  business,
  openApp,
}) => {
  const rider = await createRider(business);
  await deliverCash(business, rider.id, '10.10');
  await deliverCash(business, rider.id, '20.20');
  const failed = await createDelivery(business, { riderId: rider.id, codAmount: '5.00' });
  await advanceDelivery(business, failed.id, 'failed');
  await openApp(business);

  await openCash(page);

  await expect(page.getByText('Holds $30.30 from 2 deliveries')).toBeVisible();
});

test('settles a rider with a shortfall and keeps it in the history', async ({
  page,
  business,
  openApp,
}) => {
  await deliverCash(business, (await createRider(business)).id, '19.99', '15.00');
  await openApp(business);
  await openCash(page);

  await page.getByRole('button', { name: 'Settle $15.00 with Mateo Ruiz' }).click();
  await page.getByRole('button', { name: 'Confirm settlement' }).click();
  await expect(page.getByText('Holds no cash')).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /Mateo Ruiz.*\$4\.99 short/ })).toBeVisible();
});

test('tells the second dispatcher that the cash is already settled', async ({
  page,
  business,
  openApp,
}) => {
  const rider = await createRider(business);
  await deliverCash(business, rider.id, '10.00');
  await openApp(business);
  await openCash(page);
  await page.getByRole('button', { name: /^Settle/ }).click();
  await business.api.post('/cash/settlements', { riderId: rider.id, outstanding: '10.00' });

  await page.getByRole('button', { name: 'Confirm settlement' }).click();

  await expect(page.getByText('This cash has already been settled.')).toBeVisible();
  expect((await business.api.get('/cash/settlements')).items).toHaveLength(1);
});

test('exports the settlements', async ({ page, business, openApp }) => {
  const rider = await createRider(business);
  await deliverCash(business, rider.id, '10.10');
  await business.api.post('/cash/settlements', { riderId: rider.id, outstanding: '10.10' });
  await openApp(business);
  await openCash(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export settlements' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('"Mateo Ruiz",1,10.10,10.10,10.10,0.00,"UYU"');
});

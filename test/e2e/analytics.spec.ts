import { readFile } from 'node:fs/promises';

import { advanceDelivery, createDelivery, createRider, expect, test } from './support';

test('acceptance check 9: 8 delivered, 2 failed and 3 cancelled give a success rate of 80%', async ({
  page,
  business,
  openApp,
}) => {
  const riderId = (await createRider(business)).id;
  for (const [status, count] of [
    ['delivered', 8],
    ['failed', 2],
  ] as const) {
    for (let index = 0; index < count; index++) {
      await advanceDelivery(business, (await createDelivery(business, { riderId })).id, status);
    }
  }
  for (let index = 0; index < 3; index++) {
    const { id } = await createDelivery(business);
    await business.api.post(`/deliveries/${id}/status`, { status: 'cancelled' });
  }
  await openApp(business);

  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByRole('group', { name: /^Success rate/ })).toContainText('80%');
  await expect(page.getByRole('group', { name: /^Total/ })).toContainText('13');
});

test('touching the chart shows that day’s value', async ({ page, business, openApp }) => {
  await createDelivery(business);
  await openApp(business);
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByText(/· 1 delivery · 0\scompleted/)).toBeVisible();

  await page.getByTestId('trend-chart').click({ position: { x: 100, y: 80 } });

  await expect(page.getByText(/· 0 deliveries · 0\scompleted/)).toBeVisible();
});

test('returning to the tab shows new deliveries', async ({ page, business, openApp }) => {
  await openApp(business);
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByText('No deliveries in this range')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await createDelivery(business);

  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByRole('group', { name: 'Total: 1' })).toBeVisible();
});

test('the export keeps accents, phone numbers and formula-like text', async ({
  page,
  business,
  openApp,
}) => {
  await createDelivery(business, { itemsNote: '=1+1' });
  await openApp(business);
  await page.getByRole('tab', { name: 'Analytics' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.startsWith('\uFEFF"Reference"')).toBe(true);
  expect(csv).toContain('"Lucía Pereira","\t+59899555014","\t=1+1"');
});

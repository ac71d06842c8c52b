import { deliverCash, openCash } from '../e2e/support/cash';
import { createRider, test } from './support';

test('balances and history', async ({ page, openDemo, capture, network }) => {
  await openDemo('dispatcher');
  await openCash(page);
  await page.getByText('Cash with your riders').waitFor();
  await capture('balances');

  await page
    .getByRole('button', { name: /^Settle/ })
    .first()
    .click();
  await capture('settle');
  await page.getByLabel('Cash handed in').fill('100');
  await capture('settle-short');
  await page.getByLabel('Cash handed in').fill('1.005');
  await page.getByRole('button', { name: 'Confirm settlement' }).click();
  await capture('settle-invalid');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /Holds/ }).first().click();
  await page.getByRole('button', { name: /\$/ }).first().waitFor();
  await capture('deliveries');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByText('Recorded by').first().waitFor();
  await capture('history');

  await page.getByRole('radio', { name: 'Balances' }).click();
  await network.setOffline(true);
  await page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .first()
    .waitFor();
  await capture('offline');
});

test('cash held by couriers', async ({ page, openDemo, capture }) => {
  await openDemo();
  await openCash(page);
  await page.getByText('Cash with your riders').hover();
  await page.mouse.wheel(0, 2000);
  await page.getByText('Dropline couriers').waitFor();
  await capture('couriers');
});

test('long name and large amounts', async ({ page, business, openApp, capture }) => {
  const longName = 'María de los Ángeles Etcheverry Goicoechea';
  await deliverCash(
    business,
    (await createRider(business, { name: longName })).id,
    '1250000.00',
    '1180500.50',
  );
  const settledRider = await createRider(business);
  await deliverCash(business, settledRider.id, '840.00');
  await business.api.post('/cash/settlements', { riderId: settledRider.id, outstanding: '840.00' });
  await openApp(business);
  await openCash(page);
  await page.getByText(longName).waitFor();
  await capture('large-amounts');
});

test('loading, error and empty', async ({ page, business, openApp, capture, network }) => {
  await network.stall('/cash/balances');
  await network.fail('/cash/settlements');
  await openApp(business);
  await openCash(page);
  await capture('loading');

  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await network.restore();
  await openApp(business);
  await openCash(page);
  await page.getByText('No cash to settle').waitFor();
  await capture('empty');
  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByText('No settlements yet').waitFor();
  await capture('history-empty');
});

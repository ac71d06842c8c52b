import type { Page } from '@playwright/test';

import { test } from './support';

async function openLiveMap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Live map' }).click();
}

test('demo', async ({ page, openDemo, network, capture }) => {
  await openDemo('dispatcher');
  await openLiveMap(page);
  await page.getByRole('button', { name: /^Show Mateo/ }).waitFor();
  await capture('overview');

  await page
    .getByRole('button', { name: /^Show .* stops?, seen/ })
    .first()
    .click();
  await capture('rider');

  await page.getByRole('button', { name: 'Close' }).click();
  const map = page.getByRole('group', { name: 'Map of deliveries and riders' });
  await map.getByRole('button', { name: /^#/ }).first().dispatchEvent('click');
  await capture('delivery');

  await page.getByRole('button', { name: 'Close' }).click();
  await network.setOffline(true);
  await capture('offline');
});

test('no data', async ({ page, business, openApp, network, capture }) => {
  await network.stall('/deliveries');
  await openApp(business);
  await openLiveMap(page);
  await capture('loading');

  await network.restore();
  await network.fail('/deliveries');
  await openApp(business);
  await openLiveMap(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await network.restore();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Nothing on the road').waitFor();
  await capture('empty');
});

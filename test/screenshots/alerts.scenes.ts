import { test } from './support';

const BELL = { name: /^Alerts/ };

test('inbox', async ({ page, openDemo, capture, network }) => {
  await openDemo();
  await page.getByRole('button', BELL).click();
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await capture('inbox');

  await network.setOffline(true);
  await page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last()
    .waitFor();
  await capture('offline');
});

test('empty', async ({ page, business, openApp, capture }) => {
  await openApp(business);
  await page.getByRole('button', BELL).click();
  await page.getByText('No alerts').waitFor();
  await capture('empty');
});

test('loading', async ({ page, business, openApp, capture, network }) => {
  await network.stall('/notifications');
  await openApp(business);
  await page.getByRole('button', BELL).click();
  await capture('loading');
});

test('error', async ({ page, business, openApp, capture, network }) => {
  await network.fail('/notifications');
  await openApp(business);
  await page.getByRole('button', BELL).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

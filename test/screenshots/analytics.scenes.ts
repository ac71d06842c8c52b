import type { Page } from '@playwright/test';

import { createDelivery, test } from './support';

async function openAnalytics(page: Page) {
  await page.getByRole('tab', { name: 'Analytics' }).click();
}

async function scrollToTitle(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

async function pickStartDate(page: Page, dayCount: number) {
  const date = new Date(Date.now() - dayCount * 86_400_000).toISOString().slice(0, 10);
  await page.getByRole('button', { name: /^From/ }).click();
  await page.getByTestId('date-time-input').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('ranges', async ({ page, openDemo, capture }) => {
  await openDemo('owner');
  await openAnalytics(page);
  await page.getByText('Busiest hours').waitFor();
  await capture('7-days');

  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByText('Deliveries per hour').waitFor();
  await capture('today');

  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByText('vs the 30 days before').waitFor();
  await page.getByTestId('trend-chart').click({ position: { x: 120, y: 80 } });
  await capture('30-days-touched');
  await scrollToTitle(page, 'Insights');
  await capture('insights');
  await scrollToTitle(page, 'By rider');
  await capture('riders-and-locations');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickStartDate(page, 800);
  await capture('custom-range-too-long');
  await pickStartDate(page, 364);
  await page.getByRole('button', { name: 'Show results' }).click();
  await page.getByText('Insights cover at most').waitFor();
  await capture('one-year');
  await scrollToTitle(page, 'By source');
  await capture('insights-limit');
});

test('states', async ({ page, openDemo, network, capture }) => {
  await openDemo('viewer');
  await network.stall('/analytics');
  await openAnalytics(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('loading');

  await network.fail('/analytics');
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await network.restore();
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByText('Busiest hours').waitFor();
  await network.setOffline(true);
  await page
    .getByText(/Offline – last updated/)
    .filter({ visible: true })
    .last()
    .waitFor();
  await capture('offline');
});

test('empty', async ({ page, business, openApp, capture }) => {
  await openApp(business);
  await openAnalytics(page);
  await page.getByText('No deliveries in this range').waitFor();
  await capture('empty');

  await createDelivery(business);
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByText('Busiest hours').waitFor();
  await capture('first-delivery');
});

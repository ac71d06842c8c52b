import { exhaustFreePlan, openBilling, submitNewDelivery } from '../e2e/support/billing';
import { createMember, test } from './support';

test('plan and invoices', async ({ page, openDemo, network, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await openDemo('owner');
  await openBilling(page);
  await page
    .getByRole('button', { name: /^Invoice DL-/ })
    .first()
    .waitFor();
  await capture('billing');

  await network.setOffline(true);
  await page
    .getByText(/Offline – last updated/)
    .last()
    .waitFor();
  await capture('offline');
  await network.setOffline(false);

  await pressButton(/^Fees not yet invoiced/);
  await capture('invoice-fees-now');
  await pressButton(/^Wait until/);

  await pressButton('Change plan');
  await page.getByRole('heading', { name: 'Enterprise' }).waitFor();
  await capture('plans');
  await pressButton('Downgrade to Free');
  await capture('confirm-downgrade');
  await pressButton('Cancel');

  await pressButton('Upgrade to Scale');
  await capture('confirm-upgrade');
  await network.fail('/billing/plan');
  await pressButton('Upgrade now');
  await page.getByRole('alert').waitFor();
  await capture('upgrade-failed');
  await network.stall('/billing/plan');
  await pressButton('Upgrade now');
  await capture('upgrading');
});

test('loading, error and past due', async ({ page, business, openApp, network, capture }) => {
  await business.api.post('/billing/plan', { planId: 'growth' });
  const subscription = await business.api.get('/billing');
  const [invoice] = (await business.api.get('/billing/invoices')).items;

  await network.stall('/billing');
  await openApp(business);
  await openBilling(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('loading');

  await network.fail('/billing');
  await openApp(business);
  await openBilling(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  // The real state takes three weeks to arise.
  const limits = { monthlyDeliveryLimit: 100, apiKeyLimit: 2, webhookLimit: 1 };
  await network.respond('/billing', {
    ...subscription,
    ...limits,
    status: 'past_due',
    usedDeliveries: 640,
  });
  await network.respond('/billing/invoices', {
    items: [{ ...invoice, isOverdue: true }],
    nextCursor: null,
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Overdue', { exact: true }).waitFor();
  await capture('past-due');
});

test('scheduled downgrade', async ({ page, business, openApp, capture }) => {
  await business.api.post('/billing/plan', { planId: 'scale' });
  await business.api.post('/billing/plan', { planId: 'growth' });
  await openApp(business);
  await openBilling(page);
  await page.getByRole('button', { name: 'Change plan' }).click();
  await page.getByRole('button', { name: 'Stay on Scale' }).waitFor();
  await capture('downgrade-scheduled');
});

test('limit reached', async ({ page, business, openApp, capture }) => {
  await exhaustFreePlan(business);
  await openApp(await createMember(business, 'dispatcher'));
  await submitNewDelivery(page);
  await page.getByRole('button', { name: 'Got it' }).waitFor();
  await capture('prompt-dispatcher');

  await openApp(business);
  await submitNewDelivery(page);
  await page.getByRole('button', { name: 'Upgrade plan' }).waitFor();
  await capture('prompt-owner');

  await openApp(business);
  await openBilling(page);
  await page.getByText('No invoices yet').waitFor();
  await capture('free-plan-used-up');
});

test('hosted pages', async ({ page, openDemo, capture }) => {
  const { api } = await openDemo('owner');
  const [openInvoice, paidInvoice] = (await api.get('/billing/invoices')).items;

  await page.goto(openInvoice.hostedUrl);
  await capture('hosted-invoice-open');
  await page.goto(paidInvoice.hostedUrl);
  await capture('hosted-invoice-paid');
  await page.goto((await api.get('/billing/payment-method')).hostedUrl);
  await capture('hosted-payment-method');
  await page.goto(openInvoice.hostedUrl.slice(0, -5));
  await capture('hosted-link-expired');

  await page.setViewportSize({ width: 680, height: 960 });
  await page.goto(openInvoice.hostedUrl);
  await page.emulateMedia({ media: 'print' });
  await capture('hosted-invoice-printed');
});

import { createMember, expect, test } from './support';
import { exhaustFreePlan, openBilling, readOpenedUrl, submitNewDelivery } from './support/billing';

test('acceptance check 8: at 100 used deliveries on Free, creation is refused with the upgrade prompt', async ({
  page,
  business,
  openApp,
}) => {
  await exhaustFreePlan(business);
  await openApp(business);

  await submitNewDelivery(page);

  const prompt = page.getByRole('dialog', { name: 'Monthly delivery limit reached' });
  await expect(prompt.getByRole('button', { name: 'Upgrade plan' })).toBeVisible();
  expect((await business.api.get('/deliveries?limit=200')).items).toHaveLength(100);
});

test('an upgrade from the prompt returns to the filled-in form, which then saves', async ({
  page,
  business,
  openApp,
}) => {
  await exhaustFreePlan(business);
  await openApp(business);
  await submitNewDelivery(page);

  await page.getByRole('button', { name: 'Upgrade plan' }).click();
  await page.getByRole('button', { name: 'Upgrade to Growth' }).click();
  await page.getByRole('button', { name: 'Upgrade now' }).click();
  await expect(page.getByLabel('Customer name')).toHaveValue('Andrés Silva');
  await page.getByRole('button', { name: 'Create delivery' }).last().click();

  await expect(page.getByText('Delivery 1101 created')).toBeVisible();
});

test('a dispatcher at the limit is told to ask the owner', async ({ page, business, openApp }) => {
  await exhaustFreePlan(business);
  await openApp(await createMember(business, 'dispatcher'));

  await submitNewDelivery(page);

  await expect(page.getByRole('dialog').getByText(/Ask the owner to upgrade/)).toBeVisible();
});

test('an invoice opens as a hosted page with its line items', async ({
  page,
  business,
  openApp,
}) => {
  await business.api.post('/billing/plan', { planId: 'growth' });
  await openApp(business);
  await openBilling(page);

  await page.goto(await readOpenedUrl(page, /^Invoice DL-/));

  await expect(page.getByRole('row', { name: /Growth plan.*UYU 1,900\.00/ })).toBeVisible();
});

test('the payment method opens the bank transfer details', async ({ page, business, openApp }) => {
  await openApp(business);
  await openBilling(page);

  await page.goto(await readOpenedUrl(page, /^Payment method/));

  await expect(page.getByText('Account number')).toBeVisible();
});

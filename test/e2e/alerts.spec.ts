import { buildDeliveryBody, expect, test } from './support';

const FREE_PLAN_WARNING_COUNT = 80;

test('the limit warning opens Billing and is then read', async ({ page, business, openApp }) => {
  const items = Array.from({ length: FREE_PLAN_WARNING_COUNT }, () => buildDeliveryBody(business));
  await business.api.post('/deliveries/batch', { items });
  await openApp(business);

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await page.getByRole('button', { name: /close to your delivery limit/ }).click();

  await expect(page.getByRole('heading', { name: 'Billing' })).toBeVisible();
  await expect.poll(async () => (await business.api.get('/notifications')).unreadCount).toBe(0);
});

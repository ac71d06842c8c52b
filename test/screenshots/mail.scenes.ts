import type { Page } from '@playwright/test';

import { ApiClient, createEmailAddress, expect, test } from './support';

/** Waits until `address` has received `messageCount` e-mails, and shows the newest one. */
async function openNewestMail(page: Page, address: string, messageCount = 1): Promise<void> {
  await expect(async () => {
    const { items } = await new ApiClient().get(`/dev/mail?to=${encodeURIComponent(address)}`);
    expect(items).toHaveLength(messageCount);
    await page.setContent(items[0].html);
  }).toPass({ timeout: 30_000 });
}

test('account e-mails', async ({ page, business, capture }) => {
  await openNewestMail(page, business.email);
  await capture('verification');

  await new ApiClient().post('/auth/forgot-password', { email: business.email });
  await openNewestMail(page, business.email, 2);
  await capture('password-reset');

  const email = createEmailAddress();
  await business.api.post('/members', { email, role: 'dispatcher' });
  await openNewestMail(page, email);
  await capture('invitation');
});

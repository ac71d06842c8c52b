import type { Page } from '@playwright/test';

import { fillFields, openMoreEntry, pressRow } from '../e2e/support/interactions';
import { createMember, test } from './support';

const goBack = (page: Page) => page.getByRole('button', { name: 'Back' }).click();

test('owner settings', async ({ page, openDemo, capture }) => {
  const { api } = await openDemo('owner');
  const { member, partner } = await api.get('/session');
  await page.getByRole('tab', { name: 'More' }).click();
  await capture('more');
  await pressRow(page, 'Settings');
  await capture('settings');

  for (const [row, text, name] of [
    [member.name, 'Save profile', 'profile'],
    ['Change password', 'Save password', 'change-password'],
    ['Notifications', 'New invoices', 'notifications'],
    [partner.name, 'Save business', 'business'],
    ['Delete business', 'You have active deliveries', 'delete-refused'],
  ]) {
    await pressRow(page, row);
    await page.getByText(text).waitFor();
    await capture(name);
    await goBack(page);
  }
  await pressRow(page, 'Automatic handoff');
  await capture('automatic-handoff');
});

test('viewer settings', async ({ page, openDemo, capture }) => {
  await openDemo('viewer');
  await page.getByRole('tab', { name: 'More' }).click();
  await capture('more-viewer');
  await pressRow(page, 'Settings');
  await pressRow(page, 'Sign out');
  await capture('sign-out-viewer');
});

test('team', async ({ page, business, openApp, capture }) => {
  await createMember(business, 'dispatcher');
  await business.api.post('/members', { email: 'accounts.payable@example.com', role: 'viewer' });
  await openApp(business);
  await openMoreEntry(page, 'Team');
  await page.getByText('Invitation pending').waitFor();
  await capture('team');
  await pressRow(page, 'Invite member');
  await capture('team-invite');
  await goBack(page);
  await pressRow(page, 'Invitation pending');
  await capture('team-member-menu');
  await pressRow(page, 'Change role');
  await capture('team-change-role');
});

test('delete business', async ({ page, business, openApp, capture }) => {
  await openApp(business);
  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Delete business');
  await fillFields(page, { 'Type “Test Kitchen” to confirm': 'Test Kitchen' });
  await capture('delete-confirmed');
});

import {
  createEmailAddress,
  createMember,
  expect,
  PASSWORD,
  readEmailedCode,
  test,
} from './support';
import { fillFields, openMoreEntry, pressRow } from './support/interactions';

test('an invited viewer joins with the e-mailed code and sees no owner entries', async ({
  page,
  business,
  openApp,
}) => {
  const email = createEmailAddress();
  await openApp(business);
  await openMoreEntry(page, 'Team');
  await pressRow(page, 'Invite member');
  await fillFields(page, { 'E-mail': email });
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await pressRow(page, 'Send invitation');
  await expect(page.getByText('Invitation pending')).toBeVisible();

  await openApp();
  await page.getByRole('button', { name: 'Join a team' }).click();
  await fillFields(page, {
    'E-mail': email,
    'Invitation code': await readEmailedCode(email),
    'Your name': 'Sofía Méndez',
    Password: PASSWORD,
  });
  await pressRow(page, 'Join team');
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText('Viewer', { exact: true })).toBeVisible();
  await expect(page.getByText('Billing')).toBeHidden();
});

test('an owner changes a role', async ({ page, business, openApp }) => {
  const member = await createMember(business, 'viewer');
  await openApp(business);

  await openMoreEntry(page, 'Team');
  await pressRow(page, 'Sofía Méndez');
  await pressRow(page, 'Change role');
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await pressRow(page, 'Save role');

  await expect(page.getByRole('button', { name: /Sofía Méndez.*Dispatcher/ })).toBeVisible();
  expect((await member.api.get('/session')).member.role).toBe('dispatcher');
});

test('a removed member loses access at once', async ({ page, business, openApp }) => {
  const member = await createMember(business, 'dispatcher');
  await openApp(business);

  await openMoreEntry(page, 'Team');
  await pressRow(page, 'Sofía Méndez');
  await pressRow(page, 'Remove from team');
  await pressRow(page, 'Remove from team');

  await expect(page.getByText('Member removed')).toBeVisible();
  expect((await member.api.send('GET', '/session')).status).toBe(401);
});

test('the last owner is told why they cannot leave', async ({ page, business, openApp }) => {
  await openApp(business);

  await openMoreEntry(page, 'Team');
  await pressRow(page, 'You');
  await pressRow(page, 'Leave team');
  await pressRow(page, 'Leave team');

  await expect(page.getByText('Make someone else an owner first.')).toBeVisible();
});

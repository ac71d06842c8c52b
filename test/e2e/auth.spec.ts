import type { Page } from '@playwright/test';

import {
  ApiClient,
  createEmailAddress,
  expect,
  PASSWORD,
  pickAddress,
  readEmailedCode,
  signIn,
  test,
} from './support';
import { chooseOption, fillFields, openMoreEntry, pressRow } from './support/interactions';

async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressRow(page, 'Sign in');
}

test('sign-up leads through verification and onboarding to an empty Deliveries list', async ({
  page,
  openApp,
}) => {
  const email = createEmailAddress();
  await openApp();

  await page.getByRole('button', { name: 'Create a business account' }).click();
  await fillFields(page, { 'E-mail': email, Password: PASSWORD, 'Business name': 'Farmacia Sur' });
  await chooseOption(page, 'Business type', 'Pharmacy');
  await pressRow(page, 'Create account');
  await fillFields(page, { 'Verification code': await readEmailedCode(email) });
  await pressRow(page, 'Verify e-mail');

  await page.getByRole('button', { name: 'Address:' }).click();
  await pickAddress(page, 'Canelones 2160', 'pickup');
  await fillFields(page, { 'Location name': 'Counter', 'Contact phone': '2400 0000' });
  await pressRow(page, 'Continue');
  await expect(page.getByText('100 deliveries a month · 2 API keys · 1 webhook')).toBeVisible();
  await page.getByRole('radio', { name: 'Hybrid' }).click();
  await pressRow(page, 'Finish setup');

  await expect(page.getByText('No deliveries yet')).toBeVisible();
  const { api } = await signIn(email, PASSWORD);
  expect((await api.get('/session')).partner).toMatchObject({
    name: 'Farmacia Sur',
    type: 'pharmacy',
    currency: 'UYU',
    timeZone: 'America/Montevideo',
    defaultMode: 'hybrid',
  });
  expect((await api.get('/locations')).items).toMatchObject([{ label: 'Counter' }]);
});

test('a wrong password is named and the right one signs in', async ({
  page,
  business,
  openApp,
}) => {
  await openApp();

  await submitSignIn(page, business.email, 'not-the-password');
  await expect(page.getByText('That e-mail and password don’t match.')).toBeVisible();
  await submitSignIn(page, business.email, PASSWORD);

  await expect(page.getByText('No deliveries yet')).toBeVisible();
});

test('an unverified sign-up can get a new code from the sign-in screen', async ({
  page,
  openApp,
}) => {
  const email = createEmailAddress();
  await new ApiClient().post('/auth/signup', {
    email,
    password: PASSWORD,
    businessName: 'Test Kitchen',
    businessType: 'restaurant',
    country: 'UY',
    currency: 'UYU',
    timeZone: 'America/Montevideo',
  });
  const firstCode = await readEmailedCode(email);
  await openApp();

  await submitSignIn(page, email, PASSWORD);
  await pressRow(page, 'Resend code');
  await expect.poll(() => readEmailedCode(email)).not.toBe(firstCode);
  await fillFields(page, { 'Verification code': await readEmailedCode(email) });
  await pressRow(page, 'Verify e-mail');

  await expect(page.getByText('Where are orders picked up?')).toBeVisible();
});

test('a forgotten password is reset with the e-mailed code', async ({
  page,
  business,
  openApp,
}) => {
  const { email } = business;
  const verificationCode = await readEmailedCode(email);
  await openApp();

  await fillFields(page, { 'E-mail': email });
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await pressRow(page, 'Send code');
  await expect.poll(() => readEmailedCode(email)).not.toBe(verificationCode);
  await fillFields(page, {
    'Reset code': await readEmailedCode(email),
    'New password': 'another-password',
  });
  await pressRow(page, 'Save and sign in');

  await expect(page.getByText('No deliveries yet')).toBeVisible();
  await expect(signIn(email, PASSWORD)).rejects.toThrow('invalid_credentials');
});

test('signing out returns to sign-in and revokes the refresh token', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);

  await openMoreEntry(page, 'Settings');
  await pressRow(page, 'Sign out');
  const logout = page.waitForResponse(/\/auth\/logout$/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await logout;

  await expect(page.getByText('Sign in to your business.')).toBeVisible();
  const { refreshToken } = business.tokens;
  expect((await new ApiClient().send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

import { pickAddress } from '../e2e/support';
import { chooseOption, fillFields, pressRow } from '../e2e/support/interactions';
import { createEmailAddress, PASSWORD, signUpOwner, test } from './support';

test('sign-in and password reset', async ({ page, openApp, network, capture }) => {
  await openApp();
  await page.getByText('Sign in to your business.').waitFor();
  await capture('sign-in');
  await fillFields(page, { 'E-mail': createEmailAddress(), Password: PASSWORD });
  await pressRow(page, 'Sign in');
  await page.getByText('don’t match').waitFor();
  await capture('sign-in-wrong-password');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await capture('forgot-password');
  await pressRow(page, 'Send code');
  await page.getByText('Choose a new password').waitFor();
  await capture('reset-password');

  await openApp();
  await page.getByText('Sign in to your business.').waitFor();
  await network.setOffline(true);
  await page.getByText('Offline').waitFor();
  await capture('sign-in-offline');
});

test('sign-up and verification', async ({ page, openApp, capture }) => {
  const credentials = { 'E-mail': createEmailAddress(), Password: PASSWORD };
  await openApp();
  await page.getByRole('button', { name: 'Create a business account' }).click();
  await page.getByLabel('Business name').waitFor();
  await capture('sign-up');
  await pressRow(page, 'Create account');
  await capture('sign-up-errors');

  await fillFields(page, { ...credentials, 'Business name': 'Cocina Rambla' });
  await chooseOption(page, 'Business type', 'Restaurant');
  await pressRow(page, 'Create account');
  await fillFields(page, { 'Verification code': '123456' });
  await pressRow(page, 'Verify e-mail');
  await page.getByText('That code is wrong').waitFor();
  await capture('verify-wrong-code');

  await openApp();
  await fillFields(page, credentials);
  await pressRow(page, 'Sign in');
  await page.getByText('isn’t verified yet').waitFor();
  await capture('sign-in-unverified');
  await page.getByRole('button', { name: 'Join a team' }).click();
  await capture('join-team');
});

test('onboarding', async ({ page, openApp, capture }) => {
  await openApp(await signUpOwner({ businessName: 'Cocina Rambla' }));
  await pressRow(page, 'Continue');
  await capture('onboarding-errors');
  await page.getByRole('button', { name: 'Address:' }).click();
  await pickAddress(page, 'Canelones 2160', 'pickup');
  await fillFields(page, { 'Location name': 'Main kitchen', 'Contact phone': '2400 0000' });
  await capture('onboarding-location');
  await pressRow(page, 'Continue');
  await page.getByText('Free plan').waitFor();
  await capture('onboarding-mode');
});

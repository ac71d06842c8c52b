import { fireEvent, screen } from '@testing-library/react-native';

import { SIGNUP } from '../server/areas/auth';
import { INITIAL_TOKENS } from '../server/areas/session';
import { fillFields, pressText } from '../support/interactions';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

const CREDENTIALS = { 'E-mail': 'ana@example.com', Password: 'test-password' };

async function submitSignIn() {
  const app = await renderApp({ isSignedIn: false });
  await fillFields(CREDENTIALS);
  await pressText('Sign in');
  return app;
}

async function submitSignUp() {
  await renderApp({ isSignedIn: false });
  await pressText('Create a business account');
  await fillFields({ 'Business name': 'Test Bakery', ...CREDENTIALS });
  for (const [label, option] of [
    [/^Business type:/, 'Pharmacy'],
    [/^Country:/, 'Kenya'],
  ] as const) {
    fireEvent.press(screen.getByRole('button', { name: label }));
    await pressText(option);
  }
  await pressText('Create account');
  await screen.findByText('Check your e-mail');
}

test('signing in stores the tokens', async () => {
  const { services } = await submitSignIn();

  await screen.findByRole('tab', { name: 'More' });

  expect(await services.tokenStorage.loadTokens()).toEqual(INITIAL_TOKENS);
});

test('a wrong password is named and the e-mail is kept', async () => {
  server.failRoute('POST /auth/login', 401, 'invalid_credentials');

  await submitSignIn();

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('a throttled sign-in says to wait', async () => {
  server.failRoute('POST /auth/login', 429, 'rate_limited');

  await submitSignIn();

  expect(await screen.findByText(/Too many attempts/)).toBeVisible();
});

test('an unverified address resends the code of its own sign-up', async () => {
  server.failRoute('POST /auth/login', 403, 'email_not_verified', { signupId: 'signup-7' });
  await submitSignIn();

  await pressText('Resend code');

  await screen.findByText('Check your e-mail');
  expect(server.getRequests('POST /auth/resend-verification')).toMatchObject([
    { body: { signupId: 'signup-7' } },
  ]);
});

test('signing in is disabled while offline', async () => {
  await renderApp({ isSignedIn: false });

  goOffline();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('sign-up sends the currency of the chosen country', async () => {
  await submitSignUp();

  expect(server.getRequests('POST /auth/signup')).toMatchObject([
    { body: { country: 'KE', currency: 'KES' } },
  ]);
});

test('verification names the sign-up that this phone made', async () => {
  await submitSignUp();

  await fillFields({ 'Verification code': '042817' });
  await pressText('Verify e-mail');

  await screen.findByRole('tab', { name: 'More' });
  expect(server.getRequests('POST /auth/verify-email')).toMatchObject([
    { body: { code: '042817', ...SIGNUP } },
  ]);
});

test('a second code can be requested only after a pause', async () => {
  await submitSignUp();

  await pressText('Send a new code');

  expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
});

test('an expired invitation says to ask the owner', async () => {
  server.failRoute('POST /auth/accept-invitation', 422, 'invalid_code', {
    errors: [{ field: 'code', code: 'invalid_code' }],
  });
  await renderApp({ isSignedIn: false });

  await pressText('Join a team');
  await fillFields({ 'Invitation code': '042817', 'Your name': 'Ana', ...CREDENTIALS });
  await pressText('Join team');

  expect(await screen.findByText(/ask the owner to resend it/)).toBeVisible();
});

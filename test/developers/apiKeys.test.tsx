import { screen, waitFor } from '@testing-library/react-native';

import { buildApiKey, KEY_SECRET } from '../server/areas/developers';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { pressControl } from './support';

async function submitLiveKey() {
  const { user, services } = await renderApp({ tab: 'Developers' });
  await pressControl('New API key');
  await user.paste(screen.getByLabelText('Name'), 'Counter POS');
  await pressControl('Live', 'radio');
  await pressControl('Create key');
  return services;
}

async function openRevocation() {
  server.areas.developers.keys = [buildApiKey()];
  await renderApp({ tab: 'Developers' });
  await pressControl(/Counter POS/);
  await pressControl('Revoke key');
  await screen.findByText('Revoke Counter POS?');
}

test('creates a key with the chosen name and environment', async () => {
  await submitLiveKey();

  await screen.findByText('Your new live key');
  expect(server.getRequests('POST /keys')[0].body).toEqual({ name: 'Counter POS', env: 'live' });
});

test('copies the new secret', async () => {
  const services = await submitLiveKey();

  await pressControl('Copy key');

  expect(services.clipboard.text).toBe(KEY_SECRET);
});

test('shows only the prefix after Done', async () => {
  await submitLiveKey();

  await pressControl('Done');

  expect(await screen.findByText('dl_live_7Kq2mX9a••••••••')).toBeOnTheScreen();
  expect(screen.queryByText(KEY_SECRET)).toBeNull();
});

test('asks for a name', async () => {
  await renderApp({ tab: 'Developers' });
  await pressControl('New API key');

  await pressControl('Create key');

  expect(await screen.findByText('Name the system that will use this key.')).toBeOnTheScreen();
});

test('keeps the name when the server fails', async () => {
  server.failRoute('POST /keys', 500, 'internal_error');

  await submitLiveKey();

  await screen.findByText(/on our side|went wrong/i);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Counter POS');
});

test('gives way to the upgrade prompt at the plan limit', async () => {
  server.failRoute('POST /keys', 402, 'api_key_limit_reached');

  await submitLiveKey();

  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  expect(await screen.findByRole('button', { name: /plans|upgrade/i })).toBeOnTheScreen();
});

test('revokes a key after confirmation', async () => {
  await openRevocation();

  await pressControl('Revoke key');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('keeps a key whose revocation is cancelled', async () => {
  await openRevocation();

  await pressControl('Keep key');

  expect(server.getRequests('DELETE /keys/:keyId')).toEqual([]);
});

test('disables creation while offline', async () => {
  await renderApp({ tab: 'Developers' });
  await screen.findByText('No API keys yet');

  goOffline();

  expect(screen.getByRole('button', { name: 'New API key' })).toBeDisabled();
});

test('hides the tab from a dispatcher', async () => {
  await renderApp({ role: 'dispatcher' });

  await screen.findByRole('tab', { name: 'More' });
  expect(screen.queryByRole('tab', { name: 'Developers' })).toBeNull();
});

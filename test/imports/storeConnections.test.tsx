import { screen } from '@testing-library/react-native';

import type { StoreConnectionResponse } from '../../src/services/api/generated/endpoints.schemas';
import { buildOrderImport, buildStoreConnection, ISSUED_SECRET } from '../server/areas/imports';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const CONNECT_ROUTE = { name: 'StoreForm', params: { platform: 'woocommerce' } } as const;

function openStore(overrides: Partial<StoreConnectionResponse> = {}) {
  const connection = buildStoreConnection(overrides);
  server.areas.imports.connections = [connection];
  return renderApp({ route: { name: 'Store', params: { connectionId: connection.id } } });
}

test('connecting WooCommerce offers the secret to copy', async () => {
  const { user, services } = await renderApp({ route: CONNECT_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Continue' }));
  await user.press(await screen.findByRole('button', { name: 'Copy secret' }));

  expect(services.clipboard.text).toBe(ISSUED_SECRET);
});

test('connecting without a pickup location asks for one', async () => {
  server.areas.locations.items = [];

  await renderApp({ route: CONNECT_ROUTE });

  expect(await screen.findByRole('button', { name: 'Add location' })).toBeOnTheScreen();
});

test('saving the Shopify secret finishes the setup', async () => {
  const { user } = await openStore({ platform: 'shopify', hasSecret: false });

  await user.paste(await screen.findByLabelText('Signing secret'), 'issued-by-shopify');
  await user.press(screen.getByRole('button', { name: 'Save secret' }));

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});

test('a new secret is shown after a confirmation', async () => {
  const { user } = await openStore();

  await user.press(await screen.findByRole('button', { name: 'Get a new secret' }));
  await user.press(screen.getByRole('button', { name: 'Get new secret' }));

  expect(await screen.findByText(ISSUED_SECRET)).toBeOnTheScreen();
});

test('a working shop shows its last order time and why an order was skipped', async () => {
  server.areas.imports.orders = [buildOrderImport({ state: 'skipped', skipReason: 'unpaid' })];

  await openStore({ lastOrderAt: new Date(Date.now() - 5 * 60_000).toISOString() });

  expect(await screen.findByText('Not paid yet')).toBeOnTheScreen();
  expect(screen.getByText('Last order 5 min ago')).toBeOnTheScreen();
});

test('a rejected signature is reported', async () => {
  await openStore({ rejectedAt: new Date().toISOString() });

  expect(await screen.findByText('The secret doesn’t match')).toBeOnTheScreen();
});

test('disconnecting deletes the connection after a confirmation', async () => {
  const { user } = await openStore();

  await user.press(await screen.findByRole('button', { name: 'Disconnect shop' }));
  await user.press(screen.getByRole('button', { name: 'Disconnect' }));

  await screen.findByText('Test shop disconnected');
  expect(server.areas.imports.connections).toEqual([]);
});

import { screen } from '@testing-library/react-native';

import type { OrderImportResponse } from '../../src/services/api/generated/endpoints.schemas';
import { buildDraft, buildOrderImport } from '../server/areas/imports';
import { server } from '../support/server';
import { openForm, pressButton } from './support';

const RESOLVE_ROUTE = 'POST /order-imports/:id/resolve';

function openOrderForm(overrides: Partial<OrderImportResponse>) {
  const order = buildOrderImport(overrides);
  server.setRoute('GET /order-imports/:id', () => order);
  server.setRoute(RESOLVE_ROUTE, () => server.areas.deliveries.addDelivery());
  return openForm({ orderImportId: order.id });
}

test('an order without coordinates needs a pin', async () => {
  const user = await openOrderForm({ draft: buildDraft({ customerPhone: '099555014' }) });
  await pressButton(user, 'Create delivery');

  expect(await screen.findByText('Set the pin on the map.')).toBeOnTheScreen();
});

test('a pinned order keeps the customer’s own address text', async () => {
  const dropAddress = 'colonia 1325, green door';
  const user = await openOrderForm({
    draft: buildDraft({ dropAddress, customerPhone: '099555014' }),
  });
  await pressButton(user, /Set pin/);
  await pressButton(user, /Centro, Montevideo/);
  await pressButton(user, 'Confirm drop-off');
  await pressButton(user, 'Create delivery');
  await screen.findByText('Delivery 1001 created');

  const [{ body }] = server.getRequests(RESOLVE_ROUTE);
  expect(body).toMatchObject({ dropAddress, dropLat: -34.9046, reference: 'WC-727' });
});

test('cash in another currency must be entered again', async () => {
  const user = await openOrderForm({
    draft: buildDraft({ codAmount: '25.00', codCurrency: 'USD' }),
    issues: [{ reason: 'currency_mismatch', field: 'codAmount', message: 'The cash is in USD.' }],
  });
  await pressButton(user, 'Create delivery');

  expect(await screen.findByText('Enter an amount, or 0.')).toBeOnTheScreen();
});

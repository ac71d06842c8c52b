import { screen } from '@testing-library/react-native';

import { buildOrderImport } from '../server/areas/imports';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

const QUEUE_ROUTE = { name: 'ReviewQueue' } as const;

beforeEach(() => {
  server.areas.imports.orders = [buildOrderImport()];
});

test('the banner on Deliveries opens the queue with the reason', async () => {
  const { user } = await renderApp({ role: 'dispatcher' });

  await user.press(await screen.findByText('1 order needs attention'));

  expect(await screen.findByText('The order has no phone number.')).toBeOnTheScreen();
});

test('a viewer gets neither the banner nor the import button', async () => {
  await renderApp({ role: 'viewer' });
  await screen.findByText('No deliveries yet');

  expect(screen.queryByRole('button', { name: 'Import orders' })).toBeNull();
  expect(server.getRequests('GET /order-imports/summary')).toEqual([]);
});

test('fixing an order opens the prefilled form', async () => {
  const { user } = await renderApp({ route: QUEUE_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Add phone for WC-727' }));

  expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('Valentina Sosa');
});

test('a dismissed order leaves the queue', async () => {
  const { user } = await renderApp({ route: QUEUE_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Dismiss WC-727' }));
  await user.press(screen.getByRole('button', { name: 'Dismiss order' }));

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a refused dismissal says what happened', async () => {
  server.failRoute('POST /order-imports/:orderId/dismiss', 409, 'order_not_waiting');
  const { user } = await renderApp({ route: QUEUE_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Dismiss WC-727' }));
  await user.press(screen.getByRole('button', { name: 'Dismiss order' }));

  expect(await screen.findByText(/handled by someone else/)).toBeOnTheScreen();
});

test('a dismissed order can be put back', async () => {
  server.areas.imports.orders = [buildOrderImport({ state: 'dismissed' })];
  const { user } = await renderApp({ route: QUEUE_ROUTE });

  await user.press(await screen.findByRole('radio', { name: 'Dismissed' }));
  await user.press(await screen.findByRole('button', { name: 'Put back WC-727' }));

  expect(await screen.findByRole('radio', { name: 'Waiting 1' })).toBeOnTheScreen();
});

test('a dispatcher is told who can lift the monthly limit', async () => {
  const issue = { reason: 'delivery_limit_reached', field: null, message: 'Used up.' } as const;
  server.areas.imports.orders = [buildOrderImport({ issues: [issue] })];

  await renderApp({ role: 'dispatcher', route: QUEUE_ROUTE });

  expect(await screen.findByText(/Ask the owner to upgrade/)).toBeOnTheScreen();
});

test('offline, an order stays visible and cannot be dismissed', async () => {
  await renderApp({ route: QUEUE_ROUTE });
  await screen.findByText('Valentina Sosa');

  goOffline();

  expect(screen.getByRole('button', { name: 'Dismiss WC-727' })).toBeDisabled();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { fillField, openForm, pressButton } from './support';

function acceptEdit(deliveryId: string): void {
  server.setRoute('PATCH /deliveries/:id', () =>
    server.areas.deliveries.updateDelivery(deliveryId, {}),
  );
}

test('an emptied cash field clears the amount of the version that was read', async () => {
  const { id } = server.areas.deliveries.addDelivery({ version: 3, codAmount: '840.00' });
  acceptEdit(id);
  const user = await openForm({ deliveryId: id });
  fillField('Cash to collect', '');
  await pressButton(user, 'Save changes');
  await screen.findByText('Changes saved');

  const [{ body }] = server.getRequests('PATCH /deliveries/:id');
  expect(body).toMatchObject({ version: 3, codAmount: null });
});

test('a stale save merges the other change, and the next save carries both', async () => {
  const { id } = server.areas.deliveries.addDelivery();
  const user = await openForm({ deliveryId: id });
  server.areas.deliveries.updateDelivery(id, { size: 'L' });
  server.failRoute('PATCH /deliveries/:id', 409, 'stale_version');
  fillField('Customer name', 'Lucía P. Costa');
  await pressButton(user, 'Save changes');
  await screen.findByText(/Someone else just changed this delivery/);
  acceptEdit(id);
  await pressButton(user, 'Save changes');
  await screen.findByText('Changes saved');

  const [, { body }] = server.getRequests('PATCH /deliveries/:id');
  expect(body).toMatchObject({ version: 2, size: 'L', customerName: 'Lucía P. Costa' });
});

test('a delivery that was picked up has no form', async () => {
  const { id } = server.areas.deliveries.addDelivery({ status: 'picked_up', allowedActions: [] });
  await renderApp({ route: { name: 'DeliveryForm', params: { deliveryId: id } } });

  expect(await screen.findByText('This delivery can’t be edited')).toBeOnTheScreen();
});

test('a handed-off delivery cannot change who delivers', async () => {
  const { id } = server.areas.deliveries.addDelivery({ mode: 'hybrid', fulfilledBy: 'platform' });
  await openForm({ deliveryId: id });

  expect(screen.getByRole('radio', { name: 'My rider' })).toBeDisabled();
});

import { screen, within } from '@testing-library/react-native';

import type { DeliveryDetail } from '../../src/services/api/generated/endpoints.schemas';
import { addMinutesToNow } from '../server/areas/deliveries';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { findButton, findCard, pollFeed } from './support';

async function openDelivery(overrides: Partial<DeliveryDetail> = {}) {
  const delivery = server.areas.deliveries.addDelivery(overrides);
  const app = await renderApp({
    route: { name: 'DeliveryDetail', params: { deliveryId: delivery.id } },
  });
  await screen.findByLabelText('Timeline');
  return { ...app, delivery };
}

test('the menu offers exactly the actions that the server allows', async () => {
  const { user } = await openDelivery({ allowedActions: ['cancel'], nextAction: null });

  await user.press(await findButton('More actions'));

  expect(screen.getByRole('button', { name: 'Cancel delivery' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Assign/ })).toBeNull();
});

test('a reported position adds the marker, its age and the live estimate', async () => {
  const { delivery } = await openDelivery({ status: 'in_transit', riderName: 'Mateo Ruiz' });
  server.areas.deliveries.courierPositions = [
    {
      deliveryId: delivery.id,
      lat: -34.9,
      lng: -56.1,
      seenAt: addMinutesToNow(-3),
      liveEtaAt: addMinutesToNow(6),
    },
  ];

  await pollFeed();

  expect(screen.getByLabelText('Position of Mateo Ruiz')).toBeOnTheScreen();
  expect(screen.getByText(/Mateo seen \d min ago/)).toBeOnTheScreen();
  expect(screen.getByText(/^Arriving in \d min$/)).toBeOnTheScreen();
});

test('without a reported position there is no marker and no estimate', async () => {
  await openDelivery({ status: 'in_transit', riderName: 'Mateo Ruiz' });

  expect(screen.queryByLabelText(/^Position of/)).toBeNull();
  expect(screen.getByText('On the way')).toBeOnTheScreen();
});

test('a change made elsewhere extends the timeline', async () => {
  const { delivery } = await openDelivery();
  await pollFeed();
  const [createdEvent] = delivery.statusEvents;
  server.areas.deliveries.updateDelivery(delivery.id, {
    status: 'assigned',
    statusEvents: [
      createdEvent,
      { ...createdEvent, id: 'event-2', status: 'assigned', assigneeName: 'Mateo Ruiz' },
    ],
  });

  await pollFeed();

  expect(await screen.findByText('Assigned to Mateo Ruiz')).toBeOnTheScreen();
});

test('the list’s copy shows while the detail is loading', async () => {
  server.areas.deliveries.addDelivery();
  server.hangRoute('GET /deliveries/:id');
  const { user } = await renderApp();

  await user.press(await findCard('1001'));

  expect(await screen.findByText('Needs a rider')).toBeOnTheScreen();
});

test('a cancel that loses a race says so in the confirmation', async () => {
  const { user } = await openDelivery();
  server.failRoute('POST /deliveries/:id/status', 409, 'invalid_transition');

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Cancel delivery'));
  await user.press(await findButton('Cancel delivery'));

  expect(
    await screen.findByText('Its status has changed, so this is no longer possible.'),
  ).toBeOnTheScreen();
});

test('marking a delivery failed needs a reason', async () => {
  const { user } = await openDelivery({
    status: 'in_transit',
    allowedActions: ['fail'],
    nextAction: null,
  });

  await user.press(await findButton('Mark failed'));
  await user.press(
    within(screen.getByLabelText('Why did #1001 fail?')).getByRole('button', {
      name: 'Mark failed',
    }),
  );

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a delivered delivery shows a cash shortfall', async () => {
  await openDelivery({
    status: 'delivered',
    completedAt: addMinutesToNow(0),
    codAmount: '19.99',
    codCollected: '15.00',
  });

  expect(screen.getByText('$15.00 · $4.99 short')).toBeOnTheScreen();
});

test('an unknown delivery shows an error', async () => {
  await renderApp({ route: { name: 'DeliveryDetail', params: { deliveryId: 'unknown' } } });

  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
});

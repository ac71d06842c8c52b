import { screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../dev/fakes/deviceFakes';
import type { DeliveryDetail } from '../../src/services/api/generated/endpoints.schemas';
import { createSession } from '../server/areas/session';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { findButton, findCard, pollFeed } from './support';

const ASSIGNED: Partial<DeliveryDetail> = {
  status: 'assigned',
  allowedActions: ['send_out'],
  nextAction: 'send_out',
};
const IN_TRANSIT: Partial<DeliveryDetail> = {
  status: 'in_transit',
  allowedActions: ['deliver', 'fail'],
  nextAction: 'deliver',
};

async function openCompletionSheet(overrides: Partial<DeliveryDetail> = {}) {
  server.areas.deliveries.addDelivery({ ...IN_TRANSIT, ...overrides });
  const app = await renderApp();
  await app.user.press(await findButton('Mark delivered, #1001'));
  return app;
}

function getStatusChanges() {
  return server.getRequests('POST /deliveries/:id/status').map(request => request.body);
}

describe('assigning', () => {
  const freeRider = {
    onShift: true,
    hasPortalLink: true,
    activeDeliveryCount: 0,
    distanceKm: null,
  };
  const defaultRiders = [
    { ...freeRider, id: 'rider-2', name: 'Sofía Méndez', distanceKm: 0.4 },
    { ...freeRider, id: 'rider-1', name: 'Mateo Ruiz', onShift: false, activeDeliveryCount: 2 },
  ];

  async function openRiderSheet(riders: object[] = defaultRiders) {
    server.areas.deliveries.addDelivery();
    server.setRoute('GET /riders/ranking', () => ({ items: riders }));
    const app = await renderApp();
    await app.user.press(await findButton('Assign rider, #1001'));
    return app;
  }

  test('the sheet lists load and distance in the server’s order', async () => {
    await openRiderSheet();

    const descriptions = await screen.findAllByText(/from pickup|Off shift/);

    expect(descriptions.map(text => text.props.children)).toEqual([
      'Free · 400 m from pickup',
      '2 deliveries · Off shift',
    ]);
  });

  test('a rider without a portal link is not described as off shift', async () => {
    await openRiderSheet([
      { ...freeRider, id: 'rider-1', name: 'Mateo Ruiz', onShift: false, hasPortalLink: false },
    ]);

    expect(await screen.findByText('Free')).toBeOnTheScreen();
  });

  test('a distance of zero reads as at the pickup', async () => {
    await openRiderSheet([{ ...freeRider, id: 'rider-1', name: 'Mateo Ruiz', distanceKm: 0 }]);

    expect(await screen.findByText('Free · At the pickup')).toBeOnTheScreen();
  });

  test('a failed request keeps the sheet open with the cause', async () => {
    const { user } = await openRiderSheet();
    server.failRoute('POST /deliveries/bulk-actions', 422, 'rider_inactive');

    await user.press(await findButton(/Mateo Ruiz/));

    expect(
      await screen.findByText('This rider is no longer active. Choose another.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Assign #1001')).toBeOnTheScreen();
  });
});

describe('sending out', () => {
  test('the card shows the new status without waiting for a poll', async () => {
    server.areas.deliveries.addDelivery(ASSIGNED);
    const { user } = await renderApp();
    const sendOutButton = await findButton('Send out, #1001');
    server.hangRoute('GET /deliveries');

    await user.press(sendOutButton);

    expect(await screen.findByText('In transit')).toBeOnTheScreen();
  });

  test('the action is disabled while its request is pending', async () => {
    server.areas.deliveries.addDelivery(ASSIGNED);
    server.hangRoute('POST /deliveries/bulk-actions');
    const { user } = await renderApp();

    await user.press(await findButton('Send out, #1001'));

    expect(await findButton('Send out, #1001')).toBeDisabled();
  });

  test('a 403 explains itself and reloads the permissions', async () => {
    server.areas.deliveries.addDelivery(ASSIGNED);
    const { user } = await renderApp();
    await pollFeed();
    server.failRoute('POST /deliveries/bulk-actions', 403, 'forbidden');
    const viewerSession = createSession('viewer');
    viewerSession.member.id = server.areas.session.current.member.id;
    server.areas.session.current = viewerSession;
    Object.assign(server.areas.deliveries.items[0], { allowedActions: [], nextAction: null });

    await user.press(await findButton('Send out, #1001'));

    expect(
      await screen.findByText('Your role doesn’t allow this. Ask the owner for access.'),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryAllByLabelText(/Send out|Create delivery/).length).toBe(0),
    );
  });
});

describe('selection', () => {
  test('only the bulk actions that a selected delivery allows are offered', async () => {
    server.areas.deliveries.addDelivery(ASSIGNED);
    const { user } = await renderApp();

    await user.longPress(await findCard('1001'));

    expect(await findButton('Send out')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Assign|Hand over)$/ })).toBeNull();
  });

  test('handing over several deliveries shows the exact total fee first', async () => {
    ['10.10', '20.20'].forEach(handoffFee =>
      server.areas.deliveries.addDelivery({ handoffFee, allowedActions: ['hand_off'] }),
    );
    const { user } = await renderApp();

    await user.longPress(await findCard('1001'));
    await user.press(await findCard('1002'));
    await user.press(await findButton('Hand over'));

    expect(await findButton('Hand over for $30.30')).toBeOnTheScreen();
  });
});

test('a handoff warns when no courier is on shift nearby', async () => {
  server.areas.geo.quote.hasCourierNearby = false;
  server.areas.deliveries.addDelivery({ allowedActions: ['hand_off'], handoffFee: '10.10' });
  const { user } = await renderApp();

  await user.longPress(await findCard('1001'));
  await user.press(await findButton('Hand over'));

  expect(await screen.findByText(/^No courier is on shift nearby/)).toBeOnTheScreen();
});

describe('completing', () => {
  test('collecting less than is due shows the shortfall', async () => {
    const { user } = await openCompletionSheet({ codAmount: '19.99' });

    await user.paste(screen.getByLabelText('Cash collected'), '15');

    expect(await screen.findByText(/\$4\.99 short/)).toBeOnTheScreen();
  });

  test('an amount with three decimals is refused before any request', async () => {
    const { user } = await openCompletionSheet({ codAmount: '19.99' });

    await user.paste(screen.getByLabelText('Cash collected'), '1.005');
    await user.press(await findButton('Confirm delivery'));

    expect(await screen.findByText('Enter an amount like 19.99.')).toBeOnTheScreen();
    expect(getStatusChanges()).toEqual([]);
  });

  test('a wrong PIN is shown beside the field and the input stays', async () => {
    server.failRoute('POST /deliveries/:id/status', 422, 'pin_incorrect', {
      errors: [{ field: 'pin', code: 'pin_incorrect' }],
    });
    const { user } = await openCompletionSheet({ requiresPin: true });

    await user.type(screen.getByLabelText('Customer’s PIN'), '1234');
    await user.press(await findButton('Confirm delivery'));

    expect(await screen.findByText(/^That PIN isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Customer’s PIN')).toHaveDisplayValue('1234');
  });

  test('a refused camera permission points to the name as the fallback', async () => {
    const { user, services } = await openCompletionSheet();
    services.imagePicker.nextResult = { status: 'permissionDenied' };

    await user.press(await findButton('Camera'));

    expect(await screen.findByText(/or use the name alone/)).toBeOnTheScreen();
  });

  test('a photo that the server refuses leaves the delivery in transit', async () => {
    server.failRoute('POST /deliveries/:id/proof-photo', 422, 'invalid_photo');
    const { user, services } = await openCompletionSheet();
    services.imagePicker.nextResult = {
      status: 'picked',
      file: createPickedFile('door.jpg', 'image/jpeg', 'not an image'),
    };

    await user.press(await findButton('Gallery'));
    await user.press(await findButton('Confirm delivery'));

    expect(await screen.findByText(/isn’t a photo we can read/)).toBeOnTheScreen();
    expect(getStatusChanges()).toEqual([]);
  });
});

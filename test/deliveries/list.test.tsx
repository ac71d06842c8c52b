import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMinutesToNow } from '../server/areas/deliveries';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { findButton, findCard, getCardReferences, pollFeed } from './support';

describe('triage', () => {
  test('the Active tab is ordered by promised time', async () => {
    [50, 10, 30].forEach(minuteCount =>
      server.areas.deliveries.addDelivery({ etaAt: addMinutesToNow(minuteCount) }),
    );

    await renderApp();

    await waitFor(() => expect(getCardReferences()).toEqual(['#1002', '#1003', '#1001']));
  });

  test('a delivery past its promised time says how late it is', async () => {
    server.areas.deliveries.addDelivery({ etaAt: addMinutesToNow(-120) });

    await renderApp();

    expect(await screen.findByText(/^2 h.* late$/)).toBeOnTheScreen();
  });

  test('a delivery still waiting after its last pickup time is at risk', async () => {
    server.areas.deliveries.addDelivery({ pickupBy: addMinutesToNow(-1) });

    await renderApp();

    expect(await screen.findByText('At risk')).toBeOnTheScreen();
  });

  test('a delivery becomes at risk when its live estimate passes the promised time', async () => {
    const { id } = server.areas.deliveries.addDelivery({ pickedUpAt: addMinutesToNow(-1) });
    await renderApp();
    await findCard('1001');
    server.areas.deliveries.courierPositions = [
      {
        deliveryId: id,
        lat: -34.9,
        lng: -56.1,
        seenAt: addMinutesToNow(0),
        liveEtaAt: addMinutesToNow(45),
      },
    ];

    await pollFeed();

    expect(screen.getByText('At risk')).toBeOnTheScreen();
  });

  test('deliveries scheduled for later follow the others under their own title', async () => {
    server.areas.deliveries.addDelivery({
      scheduledAt: addMinutesToNow(60),
      etaAt: addMinutesToNow(60),
      dispatchAt: addMinutesToNow(30),
    });
    server.areas.deliveries.addDelivery({ etaAt: addMinutesToNow(90) });

    await renderApp();

    await findCard('1001');
    const texts = screen
      .getAllByText(/^#\d+$|^Scheduled for later$/)
      .map(text => text.props.children);
    expect(texts).toEqual(['#1002', 'Scheduled for later', '#1001']);
  });

  test.each([
    ['Unassigned 1', '#1002'],
    ['Mateo 1', '#1001'],
  ])('"%s" narrows the queue to %s', async (option, reference) => {
    server.areas.deliveries.addDelivery({ riderId: 'rider-1', riderName: 'Mateo Ruiz' });
    server.areas.deliveries.addDelivery();
    const { user } = await renderApp();

    await user.press(await screen.findByRole('radio', { name: option }));

    await waitFor(() => expect(getCardReferences()).toEqual([reference]));
  });

  test('the rider pills are shown before the first assignment', async () => {
    server.areas.deliveries.addDelivery();
    server.areas.deliveries.addDelivery();

    await renderApp();

    expect(await screen.findByRole('radio', { name: 'Unassigned 2' })).toBeOnTheScreen();
  });

  test('a dragged queue anchors its visible rows, except at its top', async () => {
    server.areas.deliveries.addDelivery();
    await renderApp();

    let ancestor = (await findCard('1001')).parent;
    while (ancestor && ancestor.type !== 'RCTScrollView') {
      ancestor = ancestor.parent;
    }

    fireEvent(ancestor!, 'scrollBeginDrag');

    expect(ancestor?.props.maintainVisibleContentPosition).toEqual({
      minIndexForVisible: 0,
      autoscrollToTopThreshold: expect.any(Number),
    });
  });
});

describe('the long-press hint', () => {
  const HINT = /^Hold a card/;

  test('is absent with one delivery', async () => {
    server.areas.deliveries.addDelivery();

    await renderApp();

    await findCard('1001');
    expect(screen.queryByText(HINT)).toBeNull();
  });

  test('stays until the first selection ends', async () => {
    server.areas.deliveries.addDelivery();
    server.areas.deliveries.addDelivery();
    const { user } = await renderApp();
    await user.longPress(await findCard('1001'));
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await user.press(await findButton('Clear selection'));

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('filters', () => {
  test('a mode narrows the Active tab', async () => {
    server.areas.deliveries.addDelivery({ mode: 'self' });
    server.areas.deliveries.addDelivery({ mode: 'hybrid' });
    const { user } = await renderApp();

    await user.press(await findButton('Filters'));
    await user.press(screen.getByRole('radio', { name: 'Hybrid' }));
    await user.press(await findButton('Show deliveries'));

    await waitFor(() => expect(getCardReferences()).toEqual(['#1002']));
  });

  test('the Completed tab sends its filters to the server', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('radio', { name: 'Completed' }));
    await user.press(await findButton('Filters'));
    await user.press(screen.getByRole('radio', { name: 'API' }));
    await user.press(await findButton('Show deliveries'));

    await screen.findByText('No results');
    const queries = server
      .getRequests('GET /deliveries')
      .map(({ query }) => Object.fromEntries(query));
    expect(queries).toContainEqual({ statusGroup: 'completed', source: 'api', isTest: 'false' });
  });

  test('the Test filter shows test deliveries in place of live ones', async () => {
    server.areas.deliveries.addDelivery();
    server.areas.deliveries.addDelivery({ isTest: true });
    const { user } = await renderApp();

    await user.press(await findButton('Filters'));
    fireEvent(screen.getByLabelText('Test deliveries'), 'valueChange', true);
    await user.press(await findButton('Show deliveries'));

    await waitFor(() => expect(getCardReferences()).toEqual(['#1002']));
  });

  test('Clear filters brings the list back after a search without results', async () => {
    server.areas.deliveries.addDelivery();
    const { user } = await renderApp();

    await user.type(screen.getByLabelText('Reference or phone'), '9999');
    await user.press(await findButton('Clear filters'));

    expect(await findCard('1001')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an empty queue with earlier deliveries is not described as a new account', async () => {
    server.areas.deliveries.addDelivery({ status: 'delivered', completedAt: addMinutesToNow(-1) });

    await renderApp();

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('a viewer has no Create button', async () => {
    server.areas.deliveries.addDelivery({ allowedActions: [], nextAction: null });

    await renderApp({ role: 'viewer' });

    await findCard('1001');
    expect(screen.queryByRole('button', { name: 'Create delivery' })).toBeNull();
  });

  test('Retry loads the list after an error', async () => {
    server.areas.deliveries.addDelivery();
    const restoreRoute = server.failRoute('GET /deliveries', 500, 'internal_error');
    const { user } = await renderApp();
    const retryButton = await findButton('Retry');
    restoreRoute();

    await user.press(retryButton);

    expect(await findCard('1001')).toBeOnTheScreen();
  });

  test('offline disables a card’s action', async () => {
    server.areas.deliveries.addDelivery();
    await renderApp();
    await findCard('1001');
    await pollFeed();

    goOffline();

    expect(await findButton('Assign rider, #1001')).toBeDisabled();
  });

  test('offline, search finds a cached active delivery by phone', async () => {
    server.areas.deliveries.addDelivery();
    server.areas.deliveries.addDelivery({ customerPhone: '+59891234567' });
    const { user } = await renderApp();
    await findCard('1001');
    await pollFeed();
    goOffline();

    await user.paste(screen.getByLabelText('Reference or phone'), '091 234');

    await waitFor(() => expect(getCardReferences()).toEqual(['#1002']));
  });
});

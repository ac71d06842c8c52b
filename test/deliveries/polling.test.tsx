import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import * as referenceBadge from '../../src/components/deliveries/ReferenceBadge';
import { OFFLINE_CACHE_KEY } from '../../src/services/storageKeys';
import { addMinutesToNow } from '../server/areas/deliveries';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { findCard, getCardReferences, pollFeed } from './support';

// Every card renders one badge, so the badge's calls are the cards' renders.
const badgeSpy = jest.spyOn(referenceBadge, 'ReferenceBadge');

function getRenderedReferences(): string[] {
  return badgeSpy.mock.calls.map(([props]) => props.reference);
}

function getPollTimestamps(): string[] {
  return server
    .getRequests('GET /deliveries')
    .flatMap(({ query }) => query.get('updatedSince') ?? []);
}

describe('with 500 active deliveries', () => {
  beforeEach(async () => {
    // Hours ahead, a card shows the day and no countdown, so the passing clock changes nothing.
    for (let index = 0; index < 500; index++) {
      server.areas.deliveries.addDelivery({
        etaAt: addMinutesToNow(600 + index),
        pickupBy: addMinutesToNow(590),
      });
    }
    await renderApp();
    await screen.findByRole('radio', { name: 'Active 500' });
    await findCard('1003');
    await pollFeed();
    badgeSpy.mockClear();
  });

  test('an unchanged poll renders no card', async () => {
    const earlierPollCount = getPollTimestamps().length;

    await pollFeed();

    expect(getPollTimestamps().length).toBeGreaterThan(earlierPollCount);
    expect(getRenderedReferences()).toEqual([]);
  });

  test('one change renders one card', async () => {
    server.areas.deliveries.updateDelivery('delivery-2', { status: 'assigned' });

    await pollFeed();

    expect(getRenderedReferences()).toEqual(['1002']);
  });

  test('a courier who moves on time renders no card', async () => {
    server.areas.deliveries.courierPositions = [
      {
        deliveryId: 'delivery-2',
        lat: -34.9,
        lng: -56.1,
        seenAt: addMinutesToNow(0),
        liveEtaAt: addMinutesToNow(5),
      },
    ];

    await pollFeed();

    expect(getRenderedReferences()).toEqual([]);
  });
});

test('a poll echoes syncedAt with its microseconds', async () => {
  const { updatedAt } = server.areas.deliveries.addDelivery();
  await renderApp();
  await findCard('1001');

  await pollFeed();

  expect(getPollTimestamps()[0]).toBe(updatedAt);
});

test('a poll follows nextCursor through every page of changes', async () => {
  await renderApp();
  await screen.findByText('No deliveries yet');
  for (let index = 0; index < 250; index++) {
    server.areas.deliveries.addDelivery();
  }

  await pollFeed();

  expect(screen.getByRole('radio', { name: 'Active 250' })).toBeOnTheScreen();
});

test('a delivery finished elsewhere leaves the Active tab', async () => {
  const { id } = server.areas.deliveries.addDelivery();
  server.areas.deliveries.addDelivery();
  await renderApp();
  await findCard('1001');
  server.areas.deliveries.updateDelivery(id, {
    status: 'delivered',
    completedAt: addMinutesToNow(0),
  });

  await pollFeed();

  expect(getCardReferences()).toEqual(['#1002']);
});

test('a failed poll keeps the list and offers Retry', async () => {
  server.areas.deliveries.addDelivery();
  await renderApp();
  await findCard('1001');
  server.failRoute('GET /deliveries', 500, 'internal_error');

  await pollFeed();

  expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(getCardReferences()).toEqual(['#1001']);
});

describe('after a relaunch', () => {
  beforeEach(async () => {
    server.areas.deliveries.addDelivery();
    await renderApp({ role: 'owner' });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain('1001'),
    );
    screen.unmount();
    server.hangRoute('GET /deliveries');
    server.hangRoute('GET /session');
  });

  test('the cached list shows before any request returns', async () => {
    await renderApp({ role: 'owner' });

    expect(await findCard('1001')).toBeOnTheScreen();
  });

  test('another member does not see the cached list', async () => {
    await renderApp({ role: 'viewer' });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(getCardReferences()).toEqual([]);
  });
});

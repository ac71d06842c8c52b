import { screen } from '@testing-library/react-native';

import { addMinutesToNow } from '../server/areas/deliveries';
import { buildRider } from '../server/areas/riders';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

function renderLiveMap(role: 'dispatcher' | 'viewer' = 'dispatcher') {
  return renderApp({ role, route: { name: 'LiveMap' } });
}

function addRiderSeenMinutesAgo(minuteCount: number, onShift = true): void {
  const lastSeenAt = addMinutesToNow(-minuteCount);
  server.areas.riders.items.push(
    buildRider({ onShift, lastLat: -34.9, lastLng: -56.1, lastSeenAt }),
  );
}

function addCourierDelivery(deliveryId: string): void {
  server.areas.deliveries.addDelivery({
    id: deliveryId,
    status: 'in_transit',
    fulfilledBy: 'platform',
    courierName: 'Diego Suárez',
    courierPosition: {
      deliveryId,
      lat: -34.9,
      lng: -56.1,
      seenAt: addMinutesToNow(-2),
      liveEtaAt: null,
    },
  });
}

test('a rider on shift has a marker with the age of the position', async () => {
  addRiderSeenMinutesAgo(12);
  await renderLiveMap();

  expect(await screen.findByLabelText('Mateo Silva, seen 12 min ago')).toBeOnTheScreen();
});

test('a rider off shift without stops is not shown', async () => {
  addRiderSeenMinutesAgo(1, false);
  await renderLiveMap();

  await screen.findByText('Nothing on the road');
  expect(screen.queryByLabelText(/Mateo Silva/)).toBeNull();
});

test('a rider without a position is listed, but gets no marker', async () => {
  server.areas.deliveries.addDelivery({ riderId: 'rider-1', riderName: 'Mateo Silva' });
  const { user } = await renderLiveMap();

  await user.press(await screen.findByRole('button', { name: /^Show Mateo Silva, 1 stop/ }));

  expect(screen.getByText('Rider · no location yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Mateo Silva, /)).toBeNull();
});

test('a courier with two deliveries has one marker that lists both', async () => {
  addCourierDelivery('first');
  addCourierDelivery('second');
  const { user } = await renderLiveMap();

  await user.press(await screen.findByLabelText('Diego Suárez, seen 2 min ago'));

  expect(screen.getAllByText(/^#\d+ · Lucía Pereira$/)).toHaveLength(2);
});

test('a delivery’s marker opens its card, which opens the detail', async () => {
  server.areas.deliveries.addDelivery({ reference: '1048' });
  const { user } = await renderLiveMap();

  await user.press(await screen.findByLabelText('#1048, Lucía Pereira'));
  await user.press(screen.getByRole('button', { name: 'Open delivery' }));

  expect(await screen.findByText('Needs a rider')).toBeOnTheScreen();
});

test('the overview counts late and unassigned deliveries', async () => {
  server.areas.deliveries.addDelivery({ etaAt: addMinutesToNow(-5) });
  server.areas.deliveries.addDelivery({});
  await renderLiveMap();

  expect(await screen.findByText('1 late')).toBeOnTheScreen();
  expect(screen.getByText('2 unassigned')).toBeOnTheScreen();
});

test('the empty map offers a viewer no write action', async () => {
  await renderLiveMap('viewer');

  await screen.findByText('Nothing on the road');
  expect(screen.queryByRole('button', { name: 'Create delivery' })).toBeNull();
});

test('offline, the markers stay under the offline banner', async () => {
  server.areas.deliveries.addDelivery({ reference: '1048' });
  await renderLiveMap();
  await screen.findByLabelText('#1048, Lucía Pereira');

  goOffline();

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('#1048, Lucía Pereira')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildRider, PORTAL_LINK } from '../server/areas/riders';
import { fillFields, pressText } from '../support/interactions';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

test('a rider shows the shift state and the load', async () => {
  server.areas.riders.items = [buildRider({ onShift: true, activeDeliveryCount: 2 })];

  await renderApp({ role: 'dispatcher', tab: 'Riders' });

  expect(await screen.findByText('On shift')).toBeVisible();
  expect(screen.getByText('2 active deliveries')).toBeVisible();
});

test('a rider without a portal link is active, not off shift', async () => {
  server.areas.riders.items = [buildRider({ hasPortalLink: false })];

  await renderApp({ tab: 'Riders' });

  expect(await screen.findByText('Active')).toBeVisible();
});

test('riders on shift come first and inactive riders last', async () => {
  server.areas.riders.items = [
    buildRider({ id: 'rider-1', name: 'Rider A', active: false }),
    buildRider({ id: 'rider-2', name: 'Rider B' }),
    buildRider({ id: 'rider-3', name: 'Rider C', onShift: true }),
  ];

  await renderApp({ tab: 'Riders' });

  const names = await screen.findAllByText(/^Rider [ABC]$/);
  expect(names.map(name => name.props.children)).toEqual(['Rider C', 'Rider B', 'Rider A']);
});

test('a saved rider appears in the list', async () => {
  await renderApp({ tab: 'Riders' });

  await pressText('Add rider');
  await fillFields({ Name: 'Camila Ríos', Phone: '099 555 002' });
  await pressText('Save rider');

  expect(await screen.findByText('Camila Ríos')).toBeVisible();
});

test('a renamed rider’s deliveries show the new name', async () => {
  const rider = buildRider();
  server.areas.riders.items = [rider];
  const delivery = server.areas.deliveries.addDelivery({
    riderId: rider.id,
    riderName: rider.name,
  });
  await renderApp();
  await screen.findByText('Self · Mateo');
  await pressText('Riders');
  await pressText(rider.name);
  await pressText('Edit rider');
  // The server joins the name, so the delivery's version and change time stay the same.
  delivery.riderName = 'Matías Silva';

  await fillFields({ Name: 'Matías Silva' });
  await pressText('Save rider');
  await screen.findByText('Rider saved');
  await pressText('Deliveries');

  expect(await screen.findByText('Self · Matías')).toBeVisible();
});

test('an invalid phone is named and nothing is sent', async () => {
  await renderApp({ route: { name: 'RiderForm' } });

  await fillFields({ Name: 'Camila Ríos', Phone: '123' });
  await pressText('Save rider');

  expect(await screen.findByText(/Enter 7 to 15 digits/)).toBeVisible();
  expect(server.getRequests('POST /riders')).toEqual([]);
});

test('the rider link goes to the share sheet', async () => {
  server.areas.riders.items = [buildRider()];
  const { services } = await renderApp({ tab: 'Riders' });
  const shareText = jest.spyOn(services.sharing, 'shareText');

  for (const text of ['Mateo Silva', 'Share rider link', 'Create link', 'Share link']) {
    await pressText(text);
  }

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(PORTAL_LINK.url));
});

test('replacing a rider link warns that the current one stops working', async () => {
  server.areas.riders.items = [buildRider({ hasPortalLink: true })];
  await renderApp({ tab: 'Riders' });

  await pressText('Mateo Silva');
  await pressText('Share a new rider link');

  expect(await screen.findByText('The link that Mateo has now will stop working.')).toBeVisible();
});

test('offline, riders stay listed and adding is disabled', async () => {
  server.areas.riders.items = [buildRider()];
  await renderApp({ tab: 'Riders' });
  await screen.findByText('Mateo Silva');

  goOffline();

  expect(screen.getByText('Mateo Silva')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add rider' })).toBeDisabled();
});

test('a viewer reads locations without write actions', async () => {
  await renderApp({ role: 'viewer', route: { name: 'Locations' } });

  await screen.findByText('Main kitchen');

  expect(screen.queryByRole('button', { name: /Add location|Main kitchen/ })).toBeNull();
});

test('a location needs an address on the map', async () => {
  await renderApp({ route: { name: 'LocationForm' } });

  await fillFields({ 'Location name': 'Counter', 'Contact phone': '2400 0000' });
  await pressText('Save location');

  expect(await screen.findByText('Choose the address on the map.')).toBeVisible();
});

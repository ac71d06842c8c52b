import { screen } from '@testing-library/react-native';

import { buildAddressResult } from '../server/areas/geo';
import { server } from '../support/server';
import { moveMap, openForm, pressButton, searchAddress } from './support';

const DOOR = { lat: -34.905, lng: -56.188 };
const STREET = buildAddressResult({ address: 'Colonia', title: 'Colonia', precision: 'street' });

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm drop-off' });
}

test('search ranks from the pickup', async () => {
  await searchAddress(await openForm(), 'colonia');
  await screen.findByText('Colonia 1325');

  const [{ query }] = server.getRequests('GET /geo/search');
  expect(Object.fromEntries(query)).toEqual({ q: 'colonia', lat: '-34.912', lng: '-56.165' });
});

test.each(['street', 'area'] as const)(
  'the center of a %s cannot be confirmed',
  async precision => {
    server.areas.geo.results = [{ ...STREET, precision }];
    const user = await openForm();
    await searchAddress(user, 'Colonia 9999');
    await pressButton(user, /^Colonia/);

    expect(screen.getByText(new RegExp(`This is only the ${precision}`))).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  },
);

test('a pin on a street keeps the typed house number', async () => {
  server.areas.geo.results = [STREET];
  const user = await openForm();
  await searchAddress(user, 'Colonia 9999');
  await pressButton(user, /^Colonia/);
  moveMap(DOOR);
  await screen.findByText('The pin is at Yaguarón 1400, Centro.');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Colonia 9999');
  expect(getConfirmButton()).toBeEnabled();
});

test('a pin without a search takes the address under it', async () => {
  await pressButton(await openForm(), /Drop-off/);
  moveMap(DOOR);

  expect(await screen.findByDisplayValue('Yaguarón 1400, Centro')).toBeOnTheScreen();
});

test('the address under a moved pin replaces the chosen one on request', async () => {
  const user = await openForm();
  await searchAddress(user, 'colonia 1325');
  await pressButton(user, /Colonia 1325/);
  moveMap(DOOR);
  await pressButton(user, /Use this/);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Yaguarón 1400, Centro');
});

test('an unknown address keeps its text and waits for a pin', async () => {
  server.areas.geo.results = [];
  const user = await openForm();
  await searchAddress(user, 'Solar 14, Los Aromos');
  await screen.findByText(/No address matches/);
  await pressButton(user, 'Set the pin on the map');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Solar 14, Los Aromos');
  expect(getConfirmButton()).toBeDisabled();
});

test('a failed search can be repeated', async () => {
  server.failRoute('GET /geo/search', 429, 'rate_limited');
  const user = await openForm();
  await searchAddress(user, 'colonia');
  await screen.findByText('Retry');
  server.setRoute('GET /geo/search', () => ({ items: [buildAddressResult()] }));
  await pressButton(user, /Retry/);

  expect(await screen.findByText('Colonia 1325')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRider } from '../server/areas/riders';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { acceptCreation, fillField, fillRequiredFields, openForm, pressButton } from './support';

async function getCreationBody() {
  await waitFor(() => expect(server.getRequests('POST /deliveries')).toHaveLength(1));
  await screen.findByText(/Delivery \d+ created/);
  return server.getRequests('POST /deliveries')[0].body;
}

beforeEach(acceptCreation);

test('sends the entered delivery with its pin', async () => {
  const user = await openForm();
  await fillRequiredFields(user);
  fillField('Cash to collect', '19,99');
  await user.press(screen.getByRole('radio', { name: 'L' }));
  await pressButton(user, 'Create delivery');

  expect(await getCreationBody()).toEqual({
    locationId: 'location-1',
    dropAddress: 'Colonia 1325, Centro',
    dropLat: -34.9046,
    dropLng: -56.1876,
    customerPhone: '099 555 014',
    customerName: 'Andrés Silva',
    size: 'L',
    codAmount: '19.99',
    mode: 'self',
    itemsNote: '',
    scheduledAt: null,
  });
});

test('an empty form names each missing field and sends nothing', async () => {
  await pressButton(await openForm(), 'Create delivery');

  expect(await screen.findByText('Add the drop-off address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a phone number.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the customer’s name.')).toBeOnTheScreen();
  expect(server.getRequests('POST /deliveries')).toHaveLength(0);
});

test('a rider chosen before switching to the platform is not sent', async () => {
  server.areas.riders.items = [buildRider()];
  const user = await openForm();
  await fillRequiredFields(user);
  await pressButton(user, /^Rider/);
  await user.press(screen.getByRole('radio', { name: /Mateo Silva/ }));
  await user.press(screen.getByRole('radio', { name: 'Platform' }));
  await pressButton(user, 'Create delivery');

  expect(await getCreationBody()).not.toHaveProperty('riderId');
});

test('platform mode shows the quoted fee', async () => {
  const user = await openForm();
  await fillRequiredFields(user);
  await user.press(screen.getByRole('radio', { name: 'Platform' }));

  expect(await screen.findByText('$132.00')).toBeOnTheScreen();
});

test('platform mode warns when no courier is on shift', async () => {
  server.areas.geo.quote.hasCourierNearby = false;
  const user = await openForm();
  await fillRequiredFields(user);
  await user.press(screen.getByRole('radio', { name: 'Platform' }));

  expect(await screen.findByText(/No courier is on shift nearby/)).toBeOnTheScreen();
});

test('the schedule is shown in the partner’s time zone', async () => {
  const user = await openForm();
  await pressButton(user, /Items note/);
  await pressButton(user, /Deliver at/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2099-03-10T23:30:00Z'));

  expect(screen.getByText(/20:30/)).toBeOnTheScreen();
});

test('a drop-off out of range is flagged before saving', async () => {
  server.failRoute('POST /quotes', 422, 'outside_hyperlocal_range');
  await fillRequiredFields(await openForm());

  expect(await screen.findByText('Outside hyperlocal range')).toBeOnTheScreen();
});

test('a repeat after a failed save carries the same idempotency key', async () => {
  server.failRoute('POST /deliveries', 500, 'internal_error');
  const user = await openForm();
  await fillRequiredFields(user);
  await pressButton(user, 'Create delivery');
  await screen.findByText(/Something went wrong/);
  acceptCreation();
  await pressButton(user, 'Create delivery');
  await screen.findByText('Delivery 1001 created');

  const keys = server
    .getRequests('POST /deliveries')
    .map(({ headers }) => headers['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a refusal at the plan’s limit keeps the form', async () => {
  server.failRoute('POST /deliveries', 402, 'delivery_limit_reached');
  const user = await openForm();
  await fillRequiredFields(user);
  await pressButton(user, 'Create delivery');
  await screen.findByText('Your plan’s limit has been reached.');

  expect(screen.getByDisplayValue('Andrés Silva')).toBeOnTheScreen();
});

test('a known phone offers the customer’s name, address and pin', async () => {
  const customer = {
    customerName: 'Lucía Pereira',
    customerPhone: '+59899555014',
    dropAddress: 'Canelones 2160, apto 4',
    dropLat: -34.908,
    dropLng: -56.167,
  };
  server.areas.geo.customers = [customer];
  const user = await openForm();
  await user.type(screen.getByLabelText('Customer phone'), '099555');
  await pressButton(user, /Lucía Pereira/);
  await pressButton(user, 'Create delivery');

  expect(await getCreationBody()).toMatchObject({ ...customer, customerPhone: '+598 99 555 014' });
});

test('trying again links a new delivery to the failed one', async () => {
  const failed = server.areas.deliveries.addDelivery({ status: 'failed', riderId: 'rider-1' });
  await pressButton(await openForm({ retryOfId: failed.id }), 'Create delivery');

  const body = await getCreationBody();
  expect(body).toMatchObject({ retryOfId: failed.id, dropAddress: failed.dropAddress });
  expect(body).not.toHaveProperty('reference');
});

test('leaving an edited form asks first', async () => {
  const user = await openForm();
  fillField('Customer name', 'Andrés');
  await pressButton(user, 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('creating is disabled offline', async () => {
  await openForm();
  goOffline();

  expect(screen.getByRole('button', { name: 'Create delivery' })).toBeDisabled();
});

test('a partner without a location is asked to add one', async () => {
  server.areas.locations.items = [];
  await renderApp({ route: { name: 'DeliveryForm' } });

  expect(await screen.findByText('Add a pickup location first')).toBeOnTheScreen();
});

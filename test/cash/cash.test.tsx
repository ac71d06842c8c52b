import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_BALANCE } from '../server/areas/cash';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

const SETTLE_BUTTON = { name: 'Settle $15.00 with Mateo Ruiz' };
const CONFIRM_BUTTON = { name: 'Confirm settlement' };
const HELD_CASH = {
  ...EMPTY_BALANCE,
  unsettledCount: 1,
  expected: '19.99',
  collected: '15.00',
  outstanding: '15.00',
  shortfall: '4.99',
};

function renderCash() {
  return renderApp({ role: 'dispatcher', route: { name: 'Cash' } });
}

function renderRiderBalance() {
  server.areas.cash.balances.items = [
    { ...HELD_CASH, riderId: 'rider-1', riderName: 'Mateo Ruiz' },
  ];
  return renderCash();
}

async function openSettleSheet() {
  const { user } = await renderRiderBalance();
  await user.press(await screen.findByRole('button', SETTLE_BUTTON));
  const enterAmount = async (amount: string) =>
    user.paste(screen.getByLabelText('Cash handed in'), amount);
  const confirmSettlement = () => user.press(screen.getByRole('button', CONFIRM_BUTTON));
  return { enterAmount, confirmSettlement };
}

test('explains where cash comes from when there is none', async () => {
  await renderCash();

  expect(await screen.findByText('No cash to settle')).toBeOnTheScreen();
});

test('marks a shortfall', async () => {
  await renderRiderBalance();

  expect(await screen.findByText('$4.99 short')).toBeOnTheScreen();
});

test('shows the cash of platform couriers without a Settle button', async () => {
  server.areas.cash.balances.platform = HELD_CASH;
  await renderCash();

  await screen.findByText('Dropline couriers');

  expect(screen.queryByRole('button', { name: /^Settle/ })).toBeNull();
});

test('sends the balance that was shown with the amount that was counted', async () => {
  const { enterAmount, confirmSettlement } = await openSettleSheet();

  await enterAmount('14,50');
  await confirmSettlement();

  await screen.findByText('Settled with Mateo Ruiz');
  expect(server.getRequests('POST /cash/settlements').map(request => request.body)).toEqual([
    { riderId: 'rider-1', outstanding: '15.00', remitted: '14.50', note: '' },
  ]);
});

test('warns before recording less than was collected', async () => {
  const { enterAmount } = await openSettleSheet();

  await enterAmount('14.50');

  expect(screen.getByText(/\$0\.50 less than was collected/)).toBeOnTheScreen();
});

test('refuses an amount with three decimals', async () => {
  const { enterAmount, confirmSettlement } = await openSettleSheet();

  await enterAmount('1.005');
  await confirmSettlement();

  expect(await screen.findByText('Enter an amount like 19.99.')).toBeOnTheScreen();
});

test('says so when someone else has settled first', async () => {
  server.failRoute('POST /cash/settlements', 409, 'nothing_to_settle');
  const { confirmSettlement } = await openSettleSheet();

  await confirmSettlement();

  expect(await screen.findByText('This cash has already been settled.')).toBeOnTheScreen();
});

test('keeps the counted amount when saving fails', async () => {
  server.failRoute('POST /cash/settlements', 500, 'internal_error');
  const { enterAmount, confirmSettlement } = await openSettleSheet();

  await enterAmount('14.50');
  await confirmSettlement();

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Cash handed in')).toHaveDisplayValue('14.50');
});

test('disables settling offline', async () => {
  await renderRiderBalance();
  await screen.findByRole('button', SETTLE_BUTTON);

  goOffline();

  expect(screen.getByRole('button', SETTLE_BUTTON)).toBeDisabled();
});

test('shares the export', async () => {
  const { user, services } = await renderCash();

  await user.press(await screen.findByRole('button', { name: 'Export settlements' }));

  await waitFor(() => expect(services.sharing.sharedFiles[0]?.content).toBe(server.areas.cash.csv));
});

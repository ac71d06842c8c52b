import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openAnalytics() {
  const app = await renderApp({ role: 'viewer', tab: 'Analytics' });
  await screen.findByText('Busiest hours');
  return app;
}

function getLastRange() {
  return Object.fromEntries(server.getRequests('GET /analytics').at(-1)!.query);
}

async function pickDate(
  user: Awaited<ReturnType<typeof renderApp>>['user'],
  label: RegExp,
  date: string,
) {
  await user.press(screen.getByRole('button', { name: label }));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(`${date}T15:00:00Z`));
}

test('a card shows its value and its change', async () => {
  await openAnalytics();

  expect(screen.getByLabelText('Total: 13, up 30%')).toBeOnTheScreen();
});

test('a rate without a denominator is a dash', async () => {
  server.areas.analytics.summary.successRate = null;
  await openAnalytics();

  expect(screen.getByLabelText('Success rate: none')).toHaveTextContent(/—/);
});

test('the chart starts on its busiest day', async () => {
  await openAnalytics();

  expect(screen.getByText('Wed 10 Mar · 9 deliveries · 5 completed')).toBeOnTheScreen();
});

test('Today requests a single day', async () => {
  const { user } = await openAnalytics();

  await user.press(screen.getByRole('radio', { name: 'Today' }));

  await waitFor(() => expect(getLastRange().from).toBe(getLastRange().to));
});

test('a custom range is requested as picked', async () => {
  const { user } = await openAnalytics();

  await user.press(screen.getByRole('radio', { name: 'Custom' }));
  await pickDate(user, /^From/, '2025-02-01');
  await pickDate(user, /^To\b/, '2025-02-28');
  await user.press(screen.getByRole('button', { name: 'Show results' }));

  await waitFor(() => expect(getLastRange()).toEqual({ from: '2025-02-01', to: '2025-02-28' }));
});

test('a custom range over two years cannot be applied', async () => {
  const { user } = await openAnalytics();

  await user.press(screen.getByRole('radio', { name: 'Custom' }));
  await pickDate(user, /^From/, '2020-01-01');

  expect(screen.getByText('That’s more than two years.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
});

test('insights say when they cover less than the range', async () => {
  server.areas.analytics.summary.from = '2026-01-01';
  await openAnalytics();

  expect(screen.getByText(/Insights cover at most 31 days/)).toBeOnTheScreen();
});

test('failed insights leave the cards on screen', async () => {
  server.failRoute('GET /analytics/insights', 422, 'validation_failed');
  await renderApp({ tab: 'Analytics' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('80%')).toBeOnTheScreen();
});

test('an empty range offers a viewer no write action', async () => {
  server.areas.analytics.summary.totalCount = 0;
  await renderApp({ role: 'viewer', tab: 'Analytics' });

  expect(await screen.findByText('No deliveries in this range')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create delivery' })).toBeNull();
});

test('the export shares the CSV of the shown range', async () => {
  const { user, services } = await openAnalytics();

  await user.press(screen.getByRole('button', { name: 'Export CSV' }));

  const fileName = 'deliveries-2027-03-09-to-2027-03-10.csv';
  await waitFor(() =>
    expect(services.sharing.sharedFiles).toEqual([
      { fileName, content: server.areas.analytics.csv },
    ]),
  );
});

test('an export too large for a phone asks for a shorter range', async () => {
  server.areas.analytics.summary.totalCount = 100_001;
  const { user } = await openAnalytics();

  await user.press(screen.getByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText(/Pick a shorter range/)).toBeOnTheScreen();
  expect(server.getRequests('GET /analytics/export')).toEqual([]);
});

test('offline keeps the figures and disables the export', async () => {
  await openAnalytics();

  goOffline();

  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

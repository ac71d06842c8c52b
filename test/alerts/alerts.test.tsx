import { act, screen, waitFor } from '@testing-library/react-native';

import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

const ALERTS_ROUTE = { name: 'Alerts' } as const;

function addFailedDeliveryAlert() {
  const delivery = server.areas.deliveries.addDelivery({ customerName: 'Valentina Sosa' });
  return server.areas.alerts.addAlert({
    kind: 'delivery_failed',
    title: 'Delivery failed',
    subjectId: delivery.id,
  });
}

test('the bell counts unread alerts', async () => {
  server.areas.alerts.addAlert();
  server.areas.alerts.addAlert({ readAt: '2027-03-10T15:30:00Z' });
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('an empty inbox says what will appear', async () => {
  await renderApp({ route: ALERTS_ROUTE });

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

test('tapping an alert opens its subject', async () => {
  const alert = addFailedDeliveryAlert();
  const { user } = await renderApp({ route: ALERTS_ROUTE });

  await user.press(await screen.findByText(alert.title));

  expect(await screen.findByText('Valentina Sosa')).toBeOnTheScreen();
});

test('tapping an alert marks it as read', async () => {
  const alert = addFailedDeliveryAlert();
  const { user } = await renderApp({ route: ALERTS_ROUTE });

  await user.press(await screen.findByText(alert.title));

  await waitFor(() => expect(alert.readAt).not.toBeNull());
});

test('Mark all read leaves no unread alert', async () => {
  server.areas.alerts.addAlert();
  const { user } = await renderApp({ route: ALERTS_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).not.toBeOnTheScreen());
});

test('Mark all read is disabled offline', async () => {
  server.areas.alerts.addAlert();
  await renderApp({ route: ALERTS_ROUTE });
  await screen.findByRole('button', { name: 'Mark all read' });

  goOffline();

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('a signed-in member is registered for push once', async () => {
  const { services } = await renderApp();

  await waitFor(() => expect(services.push.registrationCount).toBe(1));
});

test('a viewer has no bell and is not asked for the notification permission', async () => {
  const { services } = await renderApp({ role: 'viewer' });

  expect(screen.queryByRole('button', { name: /^Alerts/ })).toBeNull();
  expect(services.push.registrationCount).toBe(0);
});

test('a pushed message is shown as a system notification', async () => {
  const { services } = await renderApp();
  const message = { id: 'alert-1', title: 'Webhook turned off', body: 'It failed for 3 days.' };

  act(() => services.push.emitMessage(message));

  expect(services.push.shownMessages).toEqual([message]);
});

test('a pushed message appears in the open inbox', async () => {
  const { services } = await renderApp({ route: ALERTS_ROUTE });
  await screen.findByText('No alerts');
  const alert = server.areas.alerts.addAlert();

  act(() => services.push.emitMessage(alert));

  expect(await screen.findByText(alert.title)).toBeOnTheScreen();
});

test('tapping a system notification opens its subject', async () => {
  const alert = addFailedDeliveryAlert();
  const { services } = await renderApp({ route: ALERTS_ROUTE });

  act(() => services.push.emitOpen(alert.id));

  expect(await screen.findByText('Valentina Sosa')).toBeOnTheScreen();
});

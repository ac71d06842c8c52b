import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { NotifeePushService } from '../../src/services/native/NotifeePushService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const MESSAGE = { id: 'alert-1', title: 'Delivery limit reached', body: 'Upgrade to continue.' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: MESSAGE.id } } };

function createService() {
  jest.clearAllMocks();
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(_listener => unsubscribe);
  return { service: new NotifeePushService(subscribe), subscribe, unsubscribe };
}

test('registering asks for the notification permission', async () => {
  await createService().service.register();

  expect(notifee.requestPermission).toHaveBeenCalled();
});

test('passes each message on once, even after registering twice', async () => {
  const { service, subscribe } = createService();
  const listener = jest.fn();
  service.onMessage(listener);
  await service.register();
  await service.register();

  subscribe.mock.calls.forEach(([emitMessage]) => emitMessage(MESSAGE));

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('unregistering stops messages and removes displayed notifications', async () => {
  const { service, unsubscribe } = createService();
  await service.register();

  await service.unregister();

  expect(unsubscribe).toHaveBeenCalled();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test('shows a message on the alerts channel, with an action that opens the app', async () => {
  await createService().service.show(MESSAGE);

  expect(jest.mocked(notifee.displayNotification).mock.calls[0][0]).toMatchObject({
    ...MESSAGE,
    android: { channelId: 'alerts', pressAction: { id: 'default' } },
  });
});

test('escapes markup on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createService().service.show({ ...MESSAGE, body: '<b>Ana & Co' });

  expect(jest.mocked(notifee.displayNotification).mock.calls[0][0].body).toBe('&lt;b>Ana &amp; Co');
});

test('reports a tapped notification', () => {
  const listener = jest.fn();
  createService().service.onOpen(listener);

  jest.mocked(notifee.onForegroundEvent).mock.calls[0][0](PRESS_EVENT);

  expect(listener).toHaveBeenCalledWith(MESSAGE.id);
});

test('reports a tap that launched the app to the first listener', async () => {
  const { service } = createService();
  await jest.mocked(notifee.onBackgroundEvent).mock.calls[0][0](PRESS_EVENT);
  const listener = jest.fn();

  service.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(MESSAGE.id);
});

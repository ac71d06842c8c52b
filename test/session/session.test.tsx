import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { listRiders } from '../../src/services/api/generated/endpoints';
import { signOut } from '../../src/services/session.service';
import { OFFLINE_CACHE_KEY } from '../../src/services/storageKeys';
import { INITIAL_TOKENS } from '../server/areas/session';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

test.each([
  ['owner', ['Deliveries', 'Riders', 'Analytics', 'Developers', 'More']],
  ['dispatcher', ['Deliveries', 'Riders', 'Analytics', 'More']],
  ['viewer', ['Deliveries', 'Analytics', 'More']],
] as const)('the %s sees only their own tabs', async (role, expectedTabs) => {
  await renderApp({ role });

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map(tab => tab.props['aria-label'] ?? tab.props.accessibilityLabel)).toEqual(
    expectedTabs,
  );
});

test('signing out removes the tokens and every cache from the phone', async () => {
  const { services } = await renderApp();
  await waitFor(async () => expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).not.toBeNull());

  await act(() => signOut(services.tokenStorage));

  expect(services.tokenStorage.tokens).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signing out revokes the refresh token', async () => {
  const { services } = await renderApp();

  await act(() => signOut(services.tokenStorage));

  expect(server.getRequests('POST /auth/logout')[0].body).toEqual({
    refreshToken: INITIAL_TOKENS.refreshToken,
  });
});

test('signing out aborts the requests that are still pending', async () => {
  server.hangRoute('GET /riders');
  const { services } = await renderApp();
  const failureMessage = listRiders().catch(error => error.message);

  await act(() => signOut(services.tokenStorage));

  expect(await failureMessage).toMatch(/aborted|canceled/);
});

test('a session that cannot be refreshed returns to sign-in', async () => {
  server.failRoute('GET /session', 401, 'unauthenticated');
  server.failRoute('POST /auth/refresh', 401, 'unauthenticated');

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a launch without a reachable server stays signed in', async () => {
  server.isUnreachable = true;

  await renderApp();

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Deliveries' })).toBeOnTheScreen();
});

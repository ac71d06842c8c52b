import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import {
  abortPendingRequests,
  configureApiClient,
  getApiTokens,
  sendRequest,
  setApiTokens,
} from '../../src/services/api/client';
import { reportServerReachable } from '../../src/services/api/connectivity';
import { INITIAL_TOKENS, REFRESHED_TOKENS } from '../server/areas/session';
import { StandInProblem } from '../server/routing';
import { server } from '../support/server';

const onTokensRefreshed = jest.fn();
const onSessionExpired = jest.fn();

function configureClient(timeoutMs?: number) {
  configureApiClient({ baseUrl: server.url, timeoutMs, onTokensRefreshed, onSessionExpired });
}

function expireAccessToken() {
  server.setRoute('GET /session', ({ headers }) =>
    headers.authorization === `Bearer ${REFRESHED_TOKENS.accessToken}`
      ? { isAuthorized: true }
      : new StandInProblem(401, 'unauthenticated'),
  );
}

function requestSession() {
  return sendRequest({ method: 'GET', url: '/session' });
}

beforeEach(() => {
  jest.clearAllMocks();
  configureClient();
  setApiTokens(INITIAL_TOKENS);
});

afterEach(reportServerReachable);

test('concurrent 401s share one refresh and are all repeated', async () => {
  expireAccessToken();

  const results = await Promise.all([requestSession(), requestSession(), requestSession()]);

  expect(results).toEqual(Array(3).fill({ isAuthorized: true }));
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens are handed over for storage', async () => {
  expireAccessToken();

  await requestSession();

  expect(onTokensRefreshed).toHaveBeenCalledWith(REFRESHED_TOKENS);
});

test('a refused refresh ends the session', async () => {
  expireAccessToken();
  server.failRoute('POST /auth/refresh', 401, 'unauthenticated');

  await expect(requestSession()).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a refresh that times out means offline and keeps the session', async () => {
  configureClient(1000);
  expireAccessToken();
  server.hangRoute('POST /auth/refresh');

  await expect(requestSession()).rejects.toMatchObject({ code: 'offline' });

  expect(onlineManager.isOnline()).toBe(false);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a refresh that finishes after sign-out does not sign in again', async () => {
  expireAccessToken();
  server.setRoute('POST /auth/refresh', () => {
    setApiTokens(null);
    return REFRESHED_TOKENS;
  });

  await expect(requestSession()).rejects.toMatchObject({ status: 401 });

  expect(getApiTokens()).toBeNull();
});

test('the client goes back online by itself once the server answers', async () => {
  server.isUnreachable = true;
  await expect(requestSession()).rejects.toMatchObject({ code: 'offline' });

  server.isUnreachable = false;

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test('a problem document becomes an error with its code and fields', async () => {
  const errors = [{ field: 'phone', code: 'invalid_phone' }];
  server.failRoute('GET /session', 422, 'validation_failed', { errors });

  await expect(requestSession()).rejects.toMatchObject({
    code: 'validation_failed',
    fieldErrors: errors,
  });
});

test('an aborted request does not take the app offline', async () => {
  server.hangRoute('GET /session');
  const request = requestSession();

  abortPendingRequests();

  await expect(request).rejects.toThrow();
  expect(onlineManager.isOnline()).toBe(true);
});

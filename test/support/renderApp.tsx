import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { AppParamList, TabParamList } from '../../src/navigation/routes.types';
import { reportServerReachable } from '../../src/services/api/connectivity';
import { STORED_SESSION_KEY } from '../../src/services/storageKeys';
import { useSessionStore } from '../../src/store/session.store';
import { createSession, INITIAL_TOKENS, type Role } from '../server/areas/session';
import { server } from './server';

type StackRoute = {
  [Name in keyof AppParamList]: { name: Name; params?: AppParamList[Name] };
}[keyof AppParamList];

interface RenderAppOptions {
  /** Replaces `server.areas.session.current` with this role's session. */
  role?: Role;
  isSignedIn?: boolean;
  tab?: keyof TabParamList;
  /** A stack screen to open above the tabs. */
  route?: StackRoute;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  reportServerReachable();
});

/** Renders the whole app against the stand-in server. Seed `server.areas` before calling it. */
export async function renderApp({ role, isSignedIn = true, tab, route }: RenderAppOptions = {}) {
  const services = createFakeServices(server.url);
  if (role) {
    server.areas.session.current = createSession(role);
  }
  if (isSignedIn) {
    await services.tokenStorage.saveTokens(INITIAL_TOKENS);
    await AsyncStorage.setItem(STORED_SESSION_KEY, JSON.stringify(server.areas.session.current));
  }
  const tabsRoute = { name: 'Tabs', state: tab && { routes: [{ name: tab }] } };
  const routes = route ? [tabsRoute, route] : [tabsRoute];

  useSessionStore.setState(useSessionStore.getInitialState());
  render(<App services={services} initialState={tab || route ? { routes } : undefined} />);
  await waitFor(() => expect(useSessionStore.getState().isRestoring).toBe(false));
  return { services, user: userEvent.setup() };
}

export function goOffline(): void {
  server.isUnreachable = true;
  act(() => onlineManager.setOnline(false));
}

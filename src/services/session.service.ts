import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '../store/session.store';
import { showToast } from '../utils/toast';
import { abortPendingRequests, configureApiClient, getApiTokens, setApiTokens } from './api/client';
import { getSession, logOut } from './api/generated/endpoints';
import type { AuthTokens, TokenStorage } from './device.types';
import { closeOfflineCache, openOfflineCache } from './query/offlineCache';
import { queryClient, SESSION_QUERY_KEY } from './query/queryClient';
import type { Session } from './session.types';
import { OFFLINE_CACHE_KEY, STORED_SESSION_KEY } from './storageKeys';

async function storeSession(session: Session): Promise<void> {
  useSessionStore.setState({ session, isRestoring: false });
  await AsyncStorage.setItem(STORED_SESSION_KEY, JSON.stringify(session));
}

/** Configures the API client and resumes the stored session, without waiting for the network. */
export async function restoreSession(baseUrl: string, tokenStorage: TokenStorage): Promise<void> {
  configureApiClient({
    baseUrl,
    onTokensRefreshed: tokens => tokenStorage.saveTokens(tokens),
    onSessionExpired: () => {
      showToast('Your session has ended. Sign in again.', 'info');
      void clearSession(tokenStorage);
    },
  });

  let session: Session | null = null;
  try {
    const [tokens, storedSession] = await Promise.all([
      tokenStorage.loadTokens(),
      AsyncStorage.getItem(STORED_SESSION_KEY),
    ]);
    if (tokens && storedSession) {
      session = JSON.parse(storedSession) as Session;
      setApiTokens(tokens);
      await openOfflineCache(session.member.id);
    }
  } catch {
    showToast('Couldn’t restore your session. Sign in again.', 'info');
  }
  useSessionStore.setState({ session, isRestoring: false });
}

/** Signs in with the tokens of a login, a verification or an accepted invitation. */
export async function startSession(tokenStorage: TokenStorage, tokens: AuthTokens): Promise<void> {
  setApiTokens(tokens);
  try {
    const session = await getSession();
    await tokenStorage.saveTokens(tokens);
    await openOfflineCache(session.member.id);
    await storeSession(session);
  } catch (error) {
    await clearSession(tokenStorage);
    throw error;
  }
}

/** Replaces the tokens of the current session, as after a password change. */
export async function replaceTokens(tokenStorage: TokenStorage, tokens: AuthTokens): Promise<void> {
  setApiTokens(tokens);
  await tokenStorage.saveTokens(tokens);
}

/** Reads the role, the permissions and the business's settings again. */
export async function reloadSession(): Promise<Session> {
  const session = await getSession();
  const currentSession = useSessionStore.getState().session;
  const isSameMember = currentSession?.member.id === session.member.id;
  if (isSameMember && JSON.stringify(currentSession) !== JSON.stringify(session)) {
    await storeSession(session);
  }
  // Cached responses hold the `allowedActions` of the former role.
  if (isSameMember && currentSession.member.role !== session.member.role) {
    void queryClient.invalidateQueries({
      predicate: query => query.queryKey[0] !== SESSION_QUERY_KEY[0],
    });
  }
  return session;
}

/** Drops the session from memory and keeps what is stored. */
export function unloadSession(): void {
  setApiTokens(null);
  // A late response would put this member's data into the next member's cache.
  abortPendingRequests();
  useSessionStore.setState({ session: null });
  closeOfflineCache();
}

/** Removes the tokens and every cache from the phone, without telling the server. */
export async function clearSession(tokenStorage: TokenStorage): Promise<void> {
  unloadSession();
  await Promise.all([
    tokenStorage.clearTokens(),
    AsyncStorage.removeItem(STORED_SESSION_KEY),
    AsyncStorage.removeItem(OFFLINE_CACHE_KEY),
  ]);
}

export async function signOut(tokenStorage: TokenStorage): Promise<void> {
  const refreshToken = getApiTokens()?.refreshToken;
  await clearSession(tokenStorage);
  if (refreshToken) {
    // Signing out works offline too. The token is then gone from the phone and expires unused.
    await logOut({ refreshToken }).catch(() => undefined);
  }
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AuthTokens } from '../services/device.types';
import { SESSION_QUERY_KEY } from '../services/query/queryClient';
import { useServices } from '../services/ServicesProvider';
import {
  clearSession,
  reloadSession,
  replaceTokens,
  signOut,
  startSession,
} from '../services/session.service';
import type { Permission, Session } from '../services/session.types';
import { useSessionStore } from '../store/session.store';

export function useSession(): Session {
  const session = useSessionStore(state => state.session);
  if (!session) {
    throw new Error('useSession was called on a screen that is shown while signed out');
  }
  return session;
}

export function useHasPermission(permission: Permission): boolean {
  return useSessionStore(state => state.session?.permissions.includes(permission) ?? false);
}

/** The partner's IANA time zone, or UTC while signed out. */
export function useTimeZone(): string {
  return useSessionStore(state => state.session?.partner.timeZone ?? 'UTC');
}

export function useSessionActions() {
  const { tokenStorage } = useServices();
  return useMemo(
    () => ({
      startSession: (tokens: AuthTokens) => startSession(tokenStorage, tokens),
      replaceTokens: (tokens: AuthTokens) => replaceTokens(tokenStorage, tokens),
      clearSession: () => clearSession(tokenStorage),
      signOut: () => signOut(tokenStorage),
      reloadSession,
    }),
    [tokenStorage],
  );
}

/** Reloads the session on launch, on return to the foreground, on reconnect and after a 403. */
export function useSessionRefresh(): void {
  useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: reloadSession,
    meta: { isMemoryOnly: true },
    notifyOnChangeProps: [],
  });
}

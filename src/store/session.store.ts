import { create, type StoreApi } from 'zustand';

import type { Session } from '../services/session.types';

interface SessionState {
  isRestoring: boolean;
  session: Session | null;
}

/** Written only by the session service. */
export const useSessionStore = create<SessionState>(() => ({ isRestoring: true, session: null }));

/** Returns `store` to its initial state whenever a session ends. */
export function resetOnSignOut<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe(({ session }) => {
    if (!session) {
      store.setState(store.getInitialState(), true);
    }
  });
}

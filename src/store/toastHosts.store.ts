import { create } from 'zustand';

export type ToastType = 'success' | 'danger' | 'info';

interface ToastHostsState {
  /** The mounted hosts, the topmost last. */
  hostIds: string[];
  lastToast: { message: string; type: ToastType; expiresAt: number } | null;
}

export const useToastHostsStore = create<ToastHostsState>(() => ({ hostIds: [], lastToast: null }));

/** Returns the function that unregisters `hostId`. The last host discards the toast. */
export function registerToastHost(hostId: string): () => void {
  useToastHostsStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastHostsStore.setState(({ hostIds, lastToast }) => ({
      hostIds: hostIds.filter(id => id !== hostId),
      lastToast: hostIds.length > 1 ? lastToast : null,
    }));
}

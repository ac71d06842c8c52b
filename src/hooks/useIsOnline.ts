import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** False while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}

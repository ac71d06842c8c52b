import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 3000;

let probeTimer: ReturnType<typeof setTimeout> | null = null;

function cancelProbe(): void {
  if (probeTimer !== null) {
    clearTimeout(probeTimer);
    probeTimer = null;
  }
}

export function reportServerReachable(): void {
  cancelProbe();
  onlineManager.setOnline(true);
}

/** Goes offline, which pauses every query, and repeats `sendProbe` until it resolves. */
export function reportServerUnreachable(sendProbe: () => Promise<unknown>): void {
  onlineManager.setOnline(false);
  cancelProbe();
  probeTimer = setTimeout(() => {
    sendProbe().then(reportServerReachable, () => {
      if (probeTimer !== null) {
        reportServerUnreachable(sendProbe);
      }
    });
  }, PROBE_INTERVAL_MS);
}

/** Feeds network and foreground changes to TanStack Query. Returns a function that stops it. */
export function watchDeviceState(): () => void {
  const unsubscribeFromNetwork = NetInfo.addEventListener(state =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    cancelProbe();
  };
}

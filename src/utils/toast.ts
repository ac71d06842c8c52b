import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { useToastHostsStore, type ToastType } from '../store/toastHosts.store';
import { getErrorMessage, type ErrorMessages } from './errorMessages';

export function showToast(message: string, type: ToastType = 'success'): void {
  const duration = type === 'danger' ? 5000 : 2500;
  useToastHostsStore.setState({ lastToast: { message, type, expiresAt: Date.now() + duration } });
  showMessage({ message, type, duration });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the last toast for the rest of its duration, after another host has taken over. */
export function resumeToast(): void {
  const { lastToast } = useToastHostsStore.getState();
  const duration = lastToast ? lastToast.expiresAt - Date.now() : 0;
  if (lastToast && duration > 0) {
    showMessage({ message: lastToast.message, type: lastToast.type, duration });
  }
}

export function showErrorToast(error: unknown, messages?: ErrorMessages): void {
  showToast(getErrorMessage(error, messages), 'danger');
}

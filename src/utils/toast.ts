import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { getErrorMessage, type ErrorMessages } from './errorMessages';

export type ToastType = 'success' | 'danger' | 'info';

export function showToast(message: string, type: ToastType = 'success'): void {
  showMessage({ message, type, duration: type === 'danger' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown, messages?: ErrorMessages): void {
  showToast(getErrorMessage(error, messages), 'danger');
}

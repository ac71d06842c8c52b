import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../device.types';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: HapticsService = {
  triggerFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};

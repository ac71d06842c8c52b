import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../device.types';

export const nativeHaptics: HapticsService = {
  triggerLightImpact: () => trigger('impactLight'),
};

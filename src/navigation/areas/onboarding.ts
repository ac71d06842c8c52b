import { BusinessSetupScreen } from '../../screens/onboarding/BusinessSetupScreen';
import { DeliverySetupScreen } from '../../screens/onboarding/DeliverySetupScreen';
import type { LocationCreate } from '../../services/api/generated/endpoints.schemas';
import type { NavigationArea } from '../area.types';

export type OnboardingParamList = {
  BusinessSetup: undefined;
  DeliverySetup: { location: LocationCreate };
};

export const onboardingArea: NavigationArea<OnboardingParamList> = {
  screens: { BusinessSetup: BusinessSetupScreen, DeliverySetup: DeliverySetupScreen },
};

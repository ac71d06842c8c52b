import type { NavigationArea } from '../area.types';

export type OnboardingParamList = {
  BusinessSetup: undefined;
};

export const onboardingArea: NavigationArea<OnboardingParamList> = {
  screens: {},
};

import type { NavigationArea } from '../area.types';

export type RidersParamList = {
  RiderForm: { riderId?: string } | undefined;
};

export const ridersArea: NavigationArea<RidersParamList> = {
  screens: {},
};

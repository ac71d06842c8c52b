import { RiderFormScreen } from '../../screens/riders/RiderFormScreen';
import { RidersScreen } from '../../screens/riders/RidersScreen';
import type { RiderResponse } from '../../services/api/generated/endpoints.schemas';
import type { NavigationArea } from '../area.types';

export type RidersParamList = {
  RiderForm: { rider: RiderResponse } | undefined;
};

export const ridersArea: NavigationArea<RidersParamList> = {
  tabScreen: RidersScreen,
  screens: { RiderForm: RiderFormScreen },
};

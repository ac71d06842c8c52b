import type { NavigationArea } from '../area.types';

export type LocationsParamList = {
  Locations: undefined;
  LocationForm: { locationId?: string } | undefined;
};

export const locationsArea: NavigationArea<LocationsParamList> = {
  screens: {},
};

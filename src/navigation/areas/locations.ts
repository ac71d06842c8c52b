import { LocationFormScreen } from '../../screens/locations/LocationFormScreen';
import { LocationsScreen } from '../../screens/locations/LocationsScreen';
import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';
import type { NavigationArea } from '../area.types';

export type LocationsParamList = {
  Locations: undefined;
  LocationForm: { location: LocationResponse } | undefined;
};

export const locationsArea: NavigationArea<LocationsParamList> = {
  screens: { Locations: LocationsScreen, LocationForm: LocationFormScreen },
};

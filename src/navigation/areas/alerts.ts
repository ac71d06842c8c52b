import type { NavigationArea } from '../area.types';

export type AlertsParamList = {
  Alerts: undefined;
};

export const alertsArea: NavigationArea<AlertsParamList> = {
  screens: {},
};

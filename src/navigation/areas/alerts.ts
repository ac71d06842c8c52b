import { PushListener } from '../../components/alerts/PushListener';
import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import type { NavigationArea } from '../area.types';

export type AlertsParamList = {
  Alerts: undefined;
};

export const alertsArea: NavigationArea<AlertsParamList> = {
  screens: { Alerts: AlertsScreen },
  overlay: PushListener,
};

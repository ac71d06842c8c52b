import { MoreScreen } from '../../screens/settings/MoreScreen';
import type { NavigationArea } from '../area.types';

export type SettingsParamList = {
  Team: undefined;
  Settings: undefined;
};

export const settingsArea: NavigationArea<SettingsParamList> = {
  tabScreen: MoreScreen,
  screens: {},
};

import type { NavigationArea } from '../area.types';

export type SettingsParamList = {
  Team: undefined;
  Settings: undefined;
};

export const settingsArea: NavigationArea<SettingsParamList> = {
  screens: {},
};

import type { NavigationArea } from '../area.types';

export type AuthParamList = {
  SignIn: undefined;
};

export const authArea: NavigationArea<AuthParamList> = {
  screens: {},
};

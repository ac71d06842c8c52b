import type { NavigationArea } from '../area.types';

export type CashParamList = {
  Cash: undefined;
};

export const cashArea: NavigationArea<CashParamList> = {
  screens: {},
};

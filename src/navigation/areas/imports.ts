import type { NavigationArea } from '../area.types';

export type ImportsParamList = {
  ReviewQueue: undefined;
  CsvImport: undefined;
};

export const importsArea: NavigationArea<ImportsParamList> = {
  screens: {},
};

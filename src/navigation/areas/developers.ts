import type { NavigationArea } from '../area.types';

export type DevelopersParamList = {
  WebhookDetail: { endpointId: string };
};

export const developersArea: NavigationArea<DevelopersParamList> = {
  screens: {},
};

import { DevelopersScreen } from '../../screens/developers/DevelopersScreen';
import { IntegrationGuideScreen } from '../../screens/developers/IntegrationGuideScreen';
import { RequestLogScreen } from '../../screens/developers/RequestLogScreen';
import { WebhookDetailScreen } from '../../screens/developers/WebhookDetailScreen';
import { WebhookFormScreen } from '../../screens/developers/WebhookFormScreen';
import type { NavigationArea } from '../area.types';

export type DevelopersParamList = {
  WebhookDetail: { endpointId: string };
  WebhookForm: { endpointId?: string } | undefined;
  IntegrationGuide: { guideId: string };
  RequestLog: undefined;
};

export const developersArea: NavigationArea<DevelopersParamList> = {
  tabScreen: DevelopersScreen,
  screens: {
    WebhookDetail: WebhookDetailScreen,
    WebhookForm: WebhookFormScreen,
    IntegrationGuide: IntegrationGuideScreen,
    RequestLog: RequestLogScreen,
  },
};

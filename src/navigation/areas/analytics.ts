import { AnalyticsScreen } from '../../screens/analytics/AnalyticsScreen';
import type { NavigationArea } from '../area.types';

export type AnalyticsParamList = Record<never, never>;

export const analyticsArea: NavigationArea<AnalyticsParamList> = {
  screens: {},
  tabScreen: AnalyticsScreen,
};

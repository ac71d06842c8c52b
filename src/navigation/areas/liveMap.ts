import { LiveMapScreen } from '../../screens/liveMap/LiveMapScreen';
import type { NavigationArea } from '../area.types';

export type LiveMapParamList = {
  LiveMap: undefined;
};

export const liveMapArea: NavigationArea<LiveMapParamList> = {
  screens: { LiveMap: LiveMapScreen },
};

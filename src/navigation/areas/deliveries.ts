import { DeliveriesScreen } from '../../screens/deliveries/DeliveriesScreen';
import type { NavigationArea } from '../area.types';

export type DeliveriesParamList = {
  DeliveryDetail: { deliveryId: string };
};

export const deliveriesArea: NavigationArea<DeliveriesParamList> = {
  tabScreen: DeliveriesScreen,
  screens: {},
};

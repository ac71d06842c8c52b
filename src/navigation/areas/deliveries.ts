import { DeliveriesScreen } from '../../screens/deliveries/DeliveriesScreen';
import { DeliveryDetailScreen } from '../../screens/deliveries/DeliveryDetailScreen';
import type { NavigationArea } from '../area.types';

export type DeliveriesParamList = {
  DeliveryDetail: { deliveryId: string };
};

export const deliveriesArea: NavigationArea<DeliveriesParamList> = {
  tabScreen: DeliveriesScreen,
  screens: { DeliveryDetail: DeliveryDetailScreen },
};

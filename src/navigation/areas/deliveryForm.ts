import { DeliveryFormScreen } from '../../screens/deliveryForm/DeliveryFormScreen';
import type { NavigationArea } from '../area.types';

export type DeliveryFormParamList = {
  DeliveryForm: { deliveryId?: string; retryOfId?: string; orderImportId?: string } | undefined;
};

export const deliveryFormArea: NavigationArea<DeliveryFormParamList> = {
  screens: { DeliveryForm: DeliveryFormScreen },
};

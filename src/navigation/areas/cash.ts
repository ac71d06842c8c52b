import type { CashDeliveryScope } from '../../hooks/useCash';
import { CashDeliveriesScreen } from '../../screens/cash/CashDeliveriesScreen';
import { CashScreen } from '../../screens/cash/CashScreen';
import type { NavigationArea } from '../area.types';

export type CashParamList = {
  Cash: undefined;
  CashDeliveries: CashDeliveryScope & { holderName: string };
};

export const cashArea: NavigationArea<CashParamList> = {
  screens: { Cash: CashScreen, CashDeliveries: CashDeliveriesScreen },
};

import { UpgradePrompt } from '../../components/billing/UpgradePrompt';
import { BillingScreen } from '../../screens/billing/BillingScreen';
import { PlansScreen } from '../../screens/billing/PlansScreen';
import type { NavigationArea } from '../area.types';

export type BillingParamList = {
  Billing: undefined;
  Plans: undefined;
};

export const billingArea: NavigationArea<BillingParamList> = {
  screens: { Billing: BillingScreen, Plans: PlansScreen },
  overlay: UpgradePrompt,
};

import { UpgradePrompt } from '../../components/billing/UpgradePrompt';
import type { NavigationArea } from '../area.types';

export type BillingParamList = {
  Billing: undefined;
};

export const billingArea: NavigationArea<BillingParamList> = {
  screens: {},
  overlay: UpgradePrompt,
};

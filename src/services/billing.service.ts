import { openLink } from '../utils/links';
import {
  changePlan,
  getPaymentMethod,
  getSubscription,
  listPlans,
} from './api/generated/endpoints';
import type { BillingService } from './billing.types';

export const serverBillingService: BillingService = {
  getPlan: () => getSubscription(),
  listPlans: async () => (await listPlans()).items,
  changePlan: planId => changePlan({ planId }),
  manageMethod: async () => openLink((await getPaymentMethod()).hostedUrl),
};

import type { PlanId, PlanOption, SubscriptionResponse } from './api/generated/endpoints.schemas';

/** Every method rejects with an ApiError when the billing backend refuses or cannot be reached. */
export interface BillingService {
  /** Returns the current plan with its usage in this period. */
  getPlan(): Promise<SubscriptionResponse>;
  listPlans(): Promise<PlanOption[]>;
  /** An upgrade applies at once and a downgrade at renewal. The current plan cancels a downgrade. */
  changePlan(planId: PlanId): Promise<SubscriptionResponse>;
  /** Opens the page with the billing details and the payment instructions. */
  manageMethod(): Promise<void>;
}

import type {
  PlanId,
  PlanOption,
  PlanResponse,
  SubscriptionResponse,
} from '../../src/services/api/generated/endpoints.schemas';
import type { BillingService } from '../../src/services/billing.types';

function createPlan(
  id: PlanId,
  name: string,
  price: string,
  [monthlyDeliveryLimit, apiKeyLimit, webhookLimit]: [number, number, number],
): PlanResponse {
  return { id, name, price, monthlyDeliveryLimit, apiKeyLimit, webhookLimit };
}

const PLANS: Record<PlanId, PlanResponse> = {
  free: createPlan('free', 'Free', '0.00', [100, 2, 1]),
  growth: createPlan('growth', 'Growth', '1900.00', [2000, 10, 5]),
  scale: createPlan('scale', 'Scale', '7700.00', [20_000, 50, 20]),
  enterprise: createPlan('enterprise', 'Enterprise', '38500.00', [1_000_000, 200, 100]),
};

function getPlanFields(planId: PlanId) {
  const plan = PLANS[planId];
  const { monthlyDeliveryLimit, apiKeyLimit, webhookLimit } = plan;
  return { planId, plan, nextPlan: null, monthlyDeliveryLimit, apiKeyLimit, webhookLimit };
}

/** Keeps the plan in memory. It does not prorate: an upgrade is quoted at the full price. */
export class FakeBillingService implements BillingService {
  subscription: SubscriptionResponse = {
    ...getPlanFields('growth'),
    status: 'active',
    currency: 'UYU',
    periodStart: '2027-03-04T15:00:00Z',
    periodEnd: '2027-04-04T15:00:00Z',
    usedDeliveries: 412,
    usedApiKeys: 2,
    usedWebhooks: 1,
    uninvoicedDeliveryCount: 0,
    uninvoicedFees: '0.00',
  };
  manageMethodCallCount = 0;
  private failure: Error | null = null;
  private pendingDelay: Promise<void> = Promise.resolve();

  /** Every call rejects with `error`. Null restores normal replies. */
  failReplies(error: Error | null): void {
    this.failure = error;
  }

  /** Holds every reply until the returned function is called. */
  delayReplies(): () => void {
    let releaseReplies = () => {};
    this.pendingDelay = new Promise(resolve => {
      releaseReplies = resolve;
    });
    return releaseReplies;
  }

  async getPlan(): Promise<SubscriptionResponse> {
    await this.waitForReply();
    return this.subscription;
  }

  async listPlans(): Promise<PlanOption[]> {
    await this.waitForReply();
    return Object.values(PLANS).map(plan => {
      const change = this.classifyChange(plan);
      return { ...plan, change, amountDueNow: change === 'upgrade' ? plan.price : '0.00' };
    });
  }

  async changePlan(planId: PlanId): Promise<SubscriptionResponse> {
    await this.waitForReply();
    const isDowngrade = this.classifyChange(PLANS[planId]) === 'downgrade';
    this.subscription = {
      ...this.subscription,
      ...(isDowngrade ? { nextPlan: PLANS[planId] } : getPlanFields(planId)),
    };
    return this.subscription;
  }

  async manageMethod(): Promise<void> {
    await this.waitForReply();
    this.manageMethodCallCount += 1;
  }

  private classifyChange(plan: PlanResponse): PlanOption['change'] {
    const current = this.subscription.plan;
    if (plan.id === current.id) {
      return 'none';
    }
    return plan.monthlyDeliveryLimit > current.monthlyDeliveryLimit ? 'upgrade' : 'downgrade';
  }

  private async waitForReply(): Promise<void> {
    await this.pendingDelay;
    if (this.failure) {
      throw this.failure;
    }
  }
}

from dataclasses import dataclass
from decimal import Decimal

from dropline.billing.models import PlanId, Subscription, SubscriptionStatus
from dropline.core.regions import REGIONS


@dataclass(frozen=True)
class Plan:
    id: PlanId
    name: str
    monthly_delivery_limit: int
    api_key_limit: int
    webhook_limit: int

    def get_price(self, currency: str) -> Decimal:
        return REGIONS.currencies[currency].plan_prices[self.id]


PLANS = {
    plan.id: plan
    for plan in (
        Plan(PlanId.FREE, "Free", 100, 2, 1),
        Plan(PlanId.GROWTH, "Growth", 2_000, 10, 5),
        Plan(PlanId.SCALE, "Scale", 20_000, 50, 20),
        Plan(PlanId.ENTERPRISE, "Enterprise", 1_000_000, 200, 100),
    )
}


def get_effective_plan(subscription: Subscription) -> Plan:
    """Return the plan whose limits apply. A past-due subscription has the Free limits."""
    if subscription.status == SubscriptionStatus.PAST_DUE:
        return PLANS[PlanId.FREE]
    return PLANS[subscription.plan_id]


def apply_plan_limit(subscription: Subscription) -> None:
    """Store the delivery limit in force. Call it after each change of `plan_id` or `status`."""
    subscription.monthly_delivery_limit = get_effective_plan(subscription).monthly_delivery_limit

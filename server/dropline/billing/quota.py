"""The monthly delivery quota."""

import math
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from dropline.billing.alerts import build_usage_alert
from dropline.billing.models import PlanId, Subscription, SubscriptionStatus
from dropline.billing.periods import get_period_end
from dropline.billing.plans import PLANS
from dropline.billing.renewal import lock_current_subscription
from dropline.billing.subscriptions import lock_subscription
from dropline.core.runtime import UnitOfWork
from dropline.notifications.service import notify_members
from dropline.partners.models import Partner

WARNING_RATIO = 0.8

# Locked, so that it is the row as a concurrent renewal or plan change has left it.
_previous = (
    select(Subscription.partner_id, Subscription.used_deliveries)
    .where(Subscription.partner_id == bindparam("id"))
    .with_for_update(key_share=True)
    .subquery()
)
CONSUME_QUOTA = (
    update(Subscription)
    .where(
        Subscription.partner_id == _previous.c.partner_id,
        Subscription.used_deliveries < Subscription.monthly_delivery_limit,
        Subscription.period_end > bindparam("now"),
    )
    .values(
        used_deliveries=func.least(
            Subscription.used_deliveries + bindparam("count"), Subscription.monthly_delivery_limit
        )
    )
    .returning(
        _previous.c.used_deliveries,
        Subscription.used_deliveries,
        Subscription.monthly_delivery_limit,
    )
)


def start_free_subscription(uow: UnitOfWork, partner_id: UUID) -> None:
    now = uow.now()
    uow.session.add(
        Subscription(
            partner_id=partner_id,
            plan_id=PlanId.FREE,
            status=SubscriptionStatus.ACTIVE,
            anchor_at=now,
            period_start=now,
            period_end=get_period_end(now, now),
            monthly_delivery_limit=PLANS[PlanId.FREE].monthly_delivery_limit,
        )
    )


async def consume_quota(uow: UnitOfWork, partner_id: UUID, count: int) -> int:
    """Use up to `count` deliveries of the quota and return how many were granted."""
    connection = await uow.session.connection()
    parameters = {"id": partner_id, "count": count, "now": uow.now()}
    usage = (await connection.execute(CONSUME_QUOTA, parameters)).one_or_none()
    if usage is None:
        # Either the quota is used up, or the period has ended and the renewal job is late.
        await lock_current_subscription(uow, partner_id)
        usage = (await connection.execute(CONSUME_QUOTA, parameters)).one_or_none()
    if usage is None:
        return 0

    previous_count, used_count, limit = usage
    thresholds = (math.ceil(limit * WARNING_RATIO), limit)
    if any(previous_count < threshold <= used_count for threshold in thresholds):
        partner = await uow.session.get_one(Partner, partner_id)
        subscription = await lock_subscription(uow, partner_id)
        await notify_members(uow, partner, build_usage_alert(partner, subscription))
    return int(used_count - previous_count)

"""The monthly delivery quota."""

from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, update
from sqlalchemy.orm import aliased

from dropline.billing.models import PlanId, Subscription, SubscriptionStatus
from dropline.billing.plans import PLANS
from dropline.core.runtime import UnitOfWork

_previous = aliased(Subscription)
RESERVE_DELIVERIES = (
    update(Subscription)
    .where(
        Subscription.partner_id == bindparam("id"),
        Subscription.partner_id == _previous.partner_id,
        Subscription.used_deliveries < Subscription.monthly_delivery_limit,
    )
    .values(
        used_deliveries=func.least(
            Subscription.used_deliveries + bindparam("count"), Subscription.monthly_delivery_limit
        )
    )
    .returning(Subscription.used_deliveries - _previous.used_deliveries)
)


def start_free_subscription(uow: UnitOfWork, partner_id: UUID) -> None:
    now = uow.now()
    uow.session.add(
        Subscription(
            partner_id=partner_id,
            plan_id=PlanId.FREE,
            status=SubscriptionStatus.ACTIVE,
            period_start=now,
            period_end=now + relativedelta(months=1),
            monthly_delivery_limit=PLANS[PlanId.FREE].monthly_delivery_limit,
        )
    )


async def reserve_deliveries(uow: UnitOfWork, partner_id: UUID, count: int) -> int:
    """Use up to `count` deliveries of the quota and return how many were granted.

    The caller holds the partner's counter lock, as every writer of `used_deliveries` does.
    """
    connection = await uow.session.connection()
    granted_count: int | None = await connection.scalar(
        RESERVE_DELIVERIES, {"id": partner_id, "count": count}
    )
    return granted_count or 0

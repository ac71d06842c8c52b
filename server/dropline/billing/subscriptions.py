from uuid import UUID

from sqlalchemy import select

from dropline.billing.models import Subscription
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork

# The audit log's actor for what billing does on schedule.
BILLING_ACTOR = "Dropline billing"


async def lock_subscription(uow: UnitOfWork, partner_id: UUID) -> Subscription:
    """Return the subscription. Until commit, no other transaction changes or applies its limits."""
    subscription = await uow.session.scalar(
        select(Subscription)
        .where(Subscription.partner_id == partner_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if subscription is None:
        raise NotFoundError(f"The partner {partner_id} has been deleted")
    return subscription

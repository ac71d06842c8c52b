from uuid import UUID

from sqlalchemy import select

from dropline.billing.models import Subscription
from dropline.core.runtime import UnitOfWork


async def lock_subscription(uow: UnitOfWork, partner_id: UUID) -> Subscription:
    """Return the subscription. Until commit, no other transaction changes or applies its limits."""
    statement = (
        select(Subscription)
        .where(Subscription.partner_id == partner_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await uow.session.scalars(statement)).one()

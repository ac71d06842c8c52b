from uuid import UUID

from sqlalchemy import select

from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery
from dropline.deliveries.queries import lock_delivery
from dropline.partners.models import Partner
from dropline.riders.models import Rider


def create_rider_caller(rider: Rider, partner: Partner) -> Caller:
    role = "rider" if rider.partner_id else "courier"
    return Caller(partner, actor=f"{rider.name} ({role})", rider_id=rider.id)


async def lock_stop(uow: UnitOfWork, rider: Rider, delivery_id: UUID) -> tuple[Caller, Delivery]:
    """Lock a delivery that is still the rider's. A courier acts for the delivery's partner."""
    partner = await uow.session.scalar(
        select(Partner)
        .join(Delivery, Delivery.partner_id == Partner.id)
        .where(Delivery.id == delivery_id)
    )
    if partner is None:
        raise NotFoundError(f"Delivery {delivery_id} does not exist")
    caller = create_rider_caller(rider, partner)
    return caller, await lock_delivery(uow, caller, delivery_id)

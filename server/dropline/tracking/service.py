from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select

from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery, DeliveryStatus
from dropline.deliveries.queries import list_status_events
from dropline.partners.models import Partner

LINK_LIFETIME_AFTER_COMPLETION = timedelta(hours=24)


@dataclass(frozen=True)
class TrackedDelivery:
    delivery: Delivery
    partner: Partner
    times_by_status: dict[DeliveryStatus, datetime]

    @property
    def status(self) -> DeliveryStatus:
        """A declined job keeps the status `assigned`, although it waits for a courier again."""
        delivery = self.delivery
        is_waiting = delivery.assignee is None and not delivery.is_test
        if delivery.status == DeliveryStatus.ASSIGNED and is_waiting:
            return DeliveryStatus.CREATED
        return delivery.status

    def is_expired(self, now: datetime) -> bool:
        completed_at = self.delivery.completed_at
        return completed_at is not None and now >= completed_at + LINK_LIFETIME_AFTER_COMPLETION


async def find_tracked_delivery(uow: UnitOfWork, token: str) -> TrackedDelivery | None:
    # PostgreSQL refuses the NUL character, which no token contains.
    if "\x00" in token:
        return None
    result = await uow.session.execute(
        select(Delivery, Partner)
        .join(Partner, Partner.id == Delivery.partner_id)
        .where(Delivery.tracking_token == token)
    )
    row = result.one_or_none()
    if row is None:
        return None
    events = await list_status_events(uow, row.Delivery)
    return TrackedDelivery(row.Delivery, row.Partner, {event.status: event.at for event in events})

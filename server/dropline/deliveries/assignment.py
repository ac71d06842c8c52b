"""Changes who carries a delivery. Each function takes a locked delivery."""

from uuid import UUID

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.actions import DeliveryAction, check_action
from dropline.deliveries.changes import save_delivery
from dropline.deliveries.events import DeliveryEventType
from dropline.deliveries.models import Delivery, DeliveryStatus, FulfilledBy
from dropline.deliveries.planning import set_fleet
from dropline.deliveries.presentation import to_delivery_data
from dropline.riders.models import Rider
from dropline.riders.service import get_assignable_rider, lock_riders


async def assign_rider(uow: UnitOfWork, caller: Caller, delivery: Delivery, rider_id: UUID) -> None:
    check_action(delivery, caller, DeliveryAction.ASSIGN)
    rider = get_assignable_rider(await lock_riders(uow, caller, [rider_id]), rider_id)
    await set_assignee(uow, caller, delivery, rider)


async def set_assignee(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, assignee: Rider | None
) -> None:
    """Give the delivery to a locked rider or courier, or to nobody after a courier declined."""
    assignee_id = assignee.id if assignee else None
    if assignee_id == delivery.assignee_id:
        return
    before = to_delivery_data(uow, delivery)
    delivery.assignee, delivery.assignee_id = assignee, assignee_id
    if delivery.status == DeliveryStatus.CREATED:
        delivery.status = DeliveryStatus.ASSIGNED
    event_type = DeliveryEventType.ASSIGNED if assignee else DeliveryEventType.UPDATED
    audit_action = None if assignee else "delivery.unassigned"
    await save_delivery(uow, caller, delivery, event_type, before=before, audit_action=audit_action)


async def hand_off(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    check_action(delivery, caller, DeliveryAction.HAND_OFF)
    before = to_delivery_data(uow, delivery)
    set_fleet(delivery, FulfilledBy.PLATFORM, uow.now())
    delivery.status = DeliveryStatus.CREATED
    await save_delivery(uow, caller, delivery, DeliveryEventType.HANDED_OFF, before=before)


async def take_back(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    check_action(delivery, caller, DeliveryAction.TAKE_BACK)
    before = to_delivery_data(uow, delivery)
    set_fleet(delivery, FulfilledBy.SELF, uow.now())
    delivery.status = DeliveryStatus.CREATED
    await save_delivery(
        uow,
        caller,
        delivery,
        DeliveryEventType.UPDATED,
        before=before,
        audit_action="delivery.taken_back",
    )

"""Loads single deliveries within the caller's scope."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery, DeliveryStatus, StatusEvent


async def get_delivery(uow: UnitOfWork, caller: Caller, delivery_id: UUID) -> Delivery:
    return await _fetch_delivery(uow, _select_delivery(caller, delivery_id), delivery_id)


async def lock_delivery(uow: UnitOfWork, caller: Caller, delivery_id: UUID) -> Delivery:
    """Return the delivery as it is once no other transaction writes it."""
    statement = (
        _select_delivery(caller, delivery_id)
        # After waiting for the lock, a join would still return the previous assignee.
        .options(selectinload(Delivery.assignee))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return await _fetch_delivery(uow, statement, delivery_id)


async def list_status_events(uow: UnitOfWork, delivery: Delivery) -> Sequence[StatusEvent]:
    events = await uow.session.scalars(
        select(StatusEvent)
        .where(StatusEvent.delivery_id == delivery.id)
        .order_by(StatusEvent.at, StatusEvent.id)
    )
    return events.all()


async def find_next_attempt(uow: UnitOfWork, delivery: Delivery) -> Delivery | None:
    if delivery.status != DeliveryStatus.FAILED:
        return None
    attempts = await uow.session.scalars(
        select(Delivery).where(Delivery.retry_of_id == delivery.id)
    )
    return max(attempts, key=lambda attempt: attempt.created_at, default=None)


def _select_delivery(caller: Caller, delivery_id: UUID) -> Select[Delivery]:
    statement = select(Delivery).where(
        Delivery.id == delivery_id, Delivery.partner_id == caller.partner.id
    )
    if caller.member is None:
        statement = statement.where(Delivery.is_test == caller.is_test)
    if caller.rider_id is not None:
        statement = statement.where(Delivery.assignee_id == caller.rider_id)
    return statement


async def _fetch_delivery(
    uow: UnitOfWork, statement: Select[Delivery], delivery_id: UUID
) -> Delivery:
    delivery = await uow.session.scalar(statement)
    if delivery is None:
        raise NotFoundError(f"Delivery {delivery_id} does not exist")
    return delivery

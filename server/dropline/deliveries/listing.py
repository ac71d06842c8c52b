"""The delivery list and the poll for changes."""

from datetime import datetime

from sqlalchemy import Select, and_, bindparam, select
from sqlalchemy.orm import contains_eager, load_only

from dropline.auth.caller import Caller
from dropline.core.errors import InvalidInputError
from dropline.core.local_days import get_day_end, get_day_start
from dropline.core.pagination import fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import (
    IS_ACTIVE,
    IS_ACTIVE_AND_LIVE,
    IS_DELIVERED,
    IS_FAILED_OR_CANCELLED,
    Delivery,
    PartnerCounter,
)
from dropline.deliveries.presentation import get_courier_position, to_delivery_response
from dropline.deliveries.requests import DeliveryListQuery, StatusGroup
from dropline.deliveries.schemas import CourierPosition, DeliveryPage
from dropline.deliveries.search import match_search
from dropline.riders.models import Rider

STATUS_GROUP_CONDITIONS = {
    StatusGroup.ACTIVE: IS_ACTIVE,
    StatusGroup.COMPLETED: IS_DELIVERED,
    StatusGroup.FAILED_CANCELLED: IS_FAILED_OR_CANCELLED,
}
# An unchanged poll reads only the last change time and the assignees of active deliveries.
SELECT_POLL_STATE = (
    select(PartnerCounter.last_change_at, Delivery)
    .outerjoin_from(
        PartnerCounter,
        Delivery,
        and_(
            Delivery.partner_id == bindparam("partner_id"),
            IS_ACTIVE_AND_LIVE,
            Delivery.assignee_id.is_not(None),
        ),
    )
    .outerjoin(Delivery.assignee)
    .where(PartnerCounter.partner_id == bindparam("partner_id"))
    .options(
        load_only(
            Delivery.is_test,
            Delivery.status,
            Delivery.pickup_lat,
            Delivery.pickup_lng,
            Delivery.drop_lat,
            Delivery.drop_lng,
            Delivery.distance_km,
            Delivery.eta_at,
        ),
        contains_eager(Delivery.assignee).load_only(
            Rider.last_lat, Rider.last_lng, Rider.last_seen_at
        ),
    )
)


async def list_deliveries(
    uow: UnitOfWork, caller: Caller, query: DeliveryListQuery
) -> DeliveryPage:
    if query.updated_since is not None:
        return await _list_changes(uow, caller, query, query.updated_since)

    # Read first, so that a change which the list misses is in the next poll.
    synced_at = await _get_last_change_time(uow, caller)
    is_queue = query.status_group == StatusGroup.ACTIVE
    deliveries, next_cursor = await fetch_page(
        uow.session,
        _apply_filters(_select_in_scope(caller, query), query, caller.partner.time_zone),
        query,
        order_by=[Delivery.eta_at if is_queue else Delivery.created_at, Delivery.id],
        descending=not is_queue,
    )
    return DeliveryPage(
        items=[to_delivery_response(uow, caller, delivery) for delivery in deliveries],
        next_cursor=next_cursor,
        synced_at=synced_at,
        courier_positions=[],
    )


async def _list_changes(
    uow: UnitOfWork, caller: Caller, query: DeliveryListQuery, updated_since: datetime
) -> DeliveryPage:
    last_change_at, positions = await _read_poll_state(uow, caller)
    deliveries: list[Delivery] = []
    next_cursor = None
    if last_change_at > updated_since:
        changes = _select_in_scope(caller, query).where(Delivery.updated_at > updated_since)
        deliveries, next_cursor = await fetch_page(
            uow.session,
            changes.execution_options(populate_existing=True),
            query,
            order_by=[Delivery.updated_at],
        )
    return DeliveryPage(
        items=[to_delivery_response(uow, caller, delivery) for delivery in deliveries],
        next_cursor=next_cursor,
        synced_at=deliveries[-1].updated_at if deliveries else updated_since,
        courier_positions=[] if caller.is_test else positions,
    )


async def _get_last_change_time(uow: UnitOfWork, caller: Caller) -> datetime:
    result = await uow.session.scalars(
        select(PartnerCounter.last_change_at).where(PartnerCounter.partner_id == caller.partner.id)
    )
    return result.one()


async def _read_poll_state(
    uow: UnitOfWork, caller: Caller
) -> tuple[datetime, list[CourierPosition]]:
    rows = (await uow.session.execute(SELECT_POLL_STATE, {"partner_id": caller.partner.id})).all()
    positions = [get_courier_position(uow, delivery) for _, delivery in rows if delivery]
    return rows[0].last_change_at, [position for position in positions if position]


def _select_in_scope(caller: Caller, query: DeliveryListQuery) -> Select[Delivery]:
    is_test = query.is_test if caller.member else caller.is_test
    return select(Delivery).where(
        Delivery.partner_id == caller.partner.id, Delivery.is_test == is_test
    )


def _apply_filters(
    statement: Select[Delivery], query: DeliveryListQuery, time_zone: str
) -> Select[Delivery]:
    if query.from_date and query.to_date and query.from_date > query.to_date:
        message = f"from {query.from_date} is after to {query.to_date}"
        raise InvalidInputError.for_field("from", "invalid_range", message)
    if query.status_group:
        statement = statement.where(STATUS_GROUP_CONDITIONS[query.status_group])
    if query.mode:
        statement = statement.where(Delivery.mode == query.mode)
    if query.source:
        statement = statement.where(Delivery.source == query.source)
    if query.from_date:
        statement = statement.where(
            Delivery.created_at >= get_day_start(query.from_date, time_zone)
        )
    if query.to_date:
        statement = statement.where(Delivery.created_at < get_day_end(query.to_date, time_zone))
    if query.reference:
        statement = statement.where(Delivery.reference == query.reference)
    if query.q:
        statement = statement.where(match_search(query.q))
    return statement

"""The delivery list and the poll for changes."""

from datetime import datetime

from sqlalchemy import Select, select

from dropline.auth.caller import Caller
from dropline.core.local_days import match_local_days
from dropline.core.pagination import fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import (
    IS_ACTIVE,
    IS_DELIVERED,
    IS_FAILED_OR_CANCELLED,
    Delivery,
    PartnerCounter,
)
from dropline.deliveries.positions import read_poll_state
from dropline.deliveries.presentation import to_delivery_response
from dropline.deliveries.requests import DeliveryListQuery, StatusGroup
from dropline.deliveries.schemas import DeliveryPage
from dropline.deliveries.search import match_search

STATUS_GROUP_CONDITIONS = {
    StatusGroup.ACTIVE: IS_ACTIVE,
    StatusGroup.COMPLETED: IS_DELIVERED,
    StatusGroup.FAILED_CANCELLED: IS_FAILED_OR_CANCELLED,
}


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
    last_change_at, positions = await read_poll_state(uow, caller.partner.id)
    deliveries: list[Delivery] = []
    next_cursor = None
    if last_change_at > updated_since:
        changes = _select_in_scope(caller, query).where(Delivery.updated_at > updated_since)
        deliveries, next_cursor = await fetch_page(
            uow.session,
            changes,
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


def _select_in_scope(caller: Caller, query: DeliveryListQuery) -> Select[Delivery]:
    is_test = query.is_test if caller.member else caller.is_test
    return select(Delivery).where(
        Delivery.partner_id == caller.partner.id, Delivery.is_test == is_test
    )


def _apply_filters(
    statement: Select[Delivery], query: DeliveryListQuery, time_zone: str
) -> Select[Delivery]:
    if query.status_group:
        statement = statement.where(STATUS_GROUP_CONDITIONS[query.status_group])
    if query.mode:
        statement = statement.where(Delivery.mode == query.mode)
    if query.source:
        statement = statement.where(Delivery.source == query.source)
    statement = statement.where(
        match_local_days(Delivery.created_at, query.from_date, query.to_date, time_zone)
    )
    if query.reference:
        statement = statement.where(Delivery.reference == query.reference)
    if query.q:
        statement = statement.where(match_search(query.q))
    return statement

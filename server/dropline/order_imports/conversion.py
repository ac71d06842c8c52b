"""Turns orders into deliveries, or sends them to the review queue."""

from collections.abc import Sequence
from itertools import count
from uuid import UUID

import structlog
from sqlalchemy import select

from dropline.auth.caller import Caller
from dropline.core.database import JsonObject
from dropline.core.errors import ApiError
from dropline.core.runtime import Runtime, UnitOfWork
from dropline.deliveries.counter import find_used_references
from dropline.deliveries.creation import CHUNK_SIZE, create_deliveries
from dropline.deliveries.models import Delivery
from dropline.deliveries.requests import DeliveryCreate
from dropline.locations.models import Location
from dropline.members.models import Member
from dropline.order_imports.checks import OrderChecker, describe_creation_error, merge_issues
from dropline.order_imports.drafts import OrderDraft, OrderIssue, ReviewReason
from dropline.order_imports.locks import lock_order_imports
from dropline.order_imports.models import IS_PENDING, OrderImport, OrderState, StoreConnection
from dropline.partners.models import Partner

CONVERT_JOB_NAME = "order_imports.convert_pending_orders"
CONVERSION_FAILED_ISSUE = OrderIssue(
    reason=ReviewReason.INVALID_VALUE,
    message="We couldn’t create this delivery automatically. Check it and save it.",
)

logger = structlog.get_logger()


def create_store_caller(partner: Partner, connection: StoreConnection, *, is_test: bool) -> Caller:
    return Caller(partner, actor=f"{connection.name} (store)", is_test=is_test)


def dump_issues(issues: Sequence[OrderIssue]) -> list[JsonObject]:
    return [issue.model_dump(mode="json") for issue in issues]


async def convert_pending_orders(runtime: Runtime) -> None:
    """Convert one chunk of each partner and queue again, so that a large file delays no job."""
    async with runtime.begin() as uow:
        statement = select(OrderImport.partner_id).where(IS_PENDING).distinct()
        partner_ids = list(await uow.session.scalars(statement))
    for partner_id in partner_ids:
        try:
            async with runtime.begin() as uow:
                await convert_next_chunk(uow, partner_id)
        except Exception:
            logger.exception("order_conversion_failed", partner_id=str(partner_id))
            # Left pending, the chunk would block all later orders of the partner.
            async with runtime.begin() as uow:
                for order in await _lock_next_chunk(uow, partner_id):
                    _send_to_review(order, [CONVERSION_FAILED_ISSUE])


async def convert_next_chunk(uow: UnitOfWork, partner_id: UUID) -> None:
    """Convert the partner's oldest pending orders, and wake a worker for the next ones."""
    if orders := await _lock_next_chunk(uow, partner_id):
        await convert_orders(uow, await _create_caller(uow, orders[0]), orders)
        uow.enqueue_job(CONVERT_JOB_NAME)


async def convert_orders(uow: UnitOfWork, caller: Caller, orders: Sequence[OrderImport]) -> None:
    """Leave each of `orders` imported or in review. The caller holds the order import lock."""
    checker = OrderChecker(uow, caller.partner)
    location_ids = {order.location_id for order in orders}
    locations = {
        location_id: await uow.session.get_one(Location, location_id)
        for location_id in location_ids
    }
    ready_orders: list[OrderImport] = []
    requests: list[DeliveryCreate] = []
    for order in orders:
        draft = OrderDraft.model_validate(order.draft)
        result = await checker.check_draft(draft, locations[order.location_id], order.mode)
        if result.drop_off:
            order.draft = {
                **order.draft,
                "dropLat": result.drop_off.lat,
                "dropLng": result.drop_off.lng,
            }
        issues = [*map(OrderIssue.model_validate, order.source_issues), *result.issues]
        if issues or result.request is None:
            _send_to_review(order, merge_issues(issues))
        else:
            ready_orders.append(order)
            requests.append(result.request)
    if not requests:
        return

    await make_references_unique(uow, caller, requests)
    outcomes = await create_deliveries(uow, caller, requests)
    for order, outcome in zip(ready_orders, outcomes, strict=True):
        if isinstance(outcome, ApiError):
            draft = OrderDraft.model_validate(order.draft)
            _send_to_review(order, [describe_creation_error(draft, outcome)])
        else:
            mark_imported(order, outcome)


def mark_imported(order: OrderImport, delivery: Delivery) -> None:
    order.state, order.delivery_id, order.issues = OrderState.IMPORTED, delivery.id, []


async def make_references_unique(
    uow: UnitOfWork, caller: Caller, requests: Sequence[DeliveryCreate]
) -> None:
    """Add "-2", "-3" and so on to a reference that another order already uses."""
    assigned_references: set[str] = set()
    unassigned = [(request, request.reference) for request in requests if request.reference]
    for attempt in count(1):
        if not unassigned:
            return
        suffix = f"-{attempt}" if attempt > 1 else ""
        candidates = [reference + suffix for _, reference in unassigned]
        assigned_references |= await find_used_references(
            uow, caller, candidates, is_test=caller.is_test
        )
        conflicts = []
        for request, reference in unassigned:
            if reference + suffix in assigned_references:
                conflicts.append((request, reference))
            else:
                request.reference = reference + suffix
                assigned_references.add(request.reference)
        unassigned = conflicts


async def _lock_next_chunk(uow: UnitOfWork, partner_id: UUID) -> list[OrderImport]:
    await lock_order_imports(uow, partner_id)
    statement = (
        select(OrderImport)
        .where(OrderImport.partner_id == partner_id, IS_PENDING)
        .order_by(OrderImport.id)
        .limit(CHUNK_SIZE)
    )
    orders = list(await uow.session.scalars(statement))
    # One source has one caller, and a single create_deliveries call keeps the lock order.
    return [order for order in orders if _get_source_key(order) == _get_source_key(orders[0])]


def _send_to_review(order: OrderImport, issues: Sequence[OrderIssue]) -> None:
    order.state, order.issues = OrderState.NEEDS_REVIEW, dump_issues(issues)


def _get_source_key(order: OrderImport) -> tuple[UUID | None, bool]:
    return order.connection_id or order.csv_import_id, order.is_test


async def _create_caller(uow: UnitOfWork, order: OrderImport) -> Caller:
    partner = await uow.session.get_one(Partner, order.partner_id)
    if order.connection:
        return create_store_caller(partner, order.connection, is_test=order.is_test)
    assert order.csv_import, "an order comes from a store or from a file"
    member = await uow.session.get_one(Member, order.csv_import.member_id)
    # The member was allowed to import when the file was accepted, whatever the role is now.
    return Caller(partner, actor=member.email, member=member)

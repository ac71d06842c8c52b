"""The review queue: orders that wait for a dispatcher."""

from uuid import UUID

from sqlalchemy import Select, func, select, update

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.creation import create_delivery
from dropline.deliveries.models import Delivery
from dropline.deliveries.requests import DeliveryCreate
from dropline.geo.pins import remember_pin
from dropline.order_imports.conversion import (
    convert_next_chunk,
    create_store_caller,
    make_references_unique,
    mark_imported,
)
from dropline.order_imports.drafts import OrderDraft
from dropline.order_imports.errors import OrderNotWaitingError
from dropline.order_imports.locks import lock_order_imports
from dropline.order_imports.models import OrderImport, OrderState
from dropline.order_imports.schemas import OrderImportQuery, OrderImportSummary


def select_orders(caller: Caller, query: OrderImportQuery) -> Select[OrderImport]:
    filters = {
        "state": query.state,
        "connection_id": query.connection_id,
        "csv_import_id": query.csv_import_id,
    }
    return select(OrderImport).filter_by(
        partner_id=caller.partner.id,
        **{name: value for name, value in filters.items() if value is not None},
    )


async def get_order(uow: UnitOfWork, caller: Caller, order_id: UUID) -> OrderImport:
    order = await uow.session.get(OrderImport, order_id)
    if order is None or order.partner_id != caller.partner.id:
        raise NotFoundError(f"Order import {order_id} does not exist")
    return order


async def summarize_orders(uow: UnitOfWork, caller: Caller) -> OrderImportSummary:
    statement = (
        select(OrderImport.state, func.count())
        .where(
            OrderImport.partner_id == caller.partner.id,
            OrderImport.state.in_([OrderState.NEEDS_REVIEW, OrderState.PENDING]),
        )
        .group_by(OrderImport.state)
    )
    counts = dict((await uow.session.execute(statement)).all())
    return OrderImportSummary(
        needs_review_count=counts.get(OrderState.NEEDS_REVIEW, 0),
        pending_count=counts.get(OrderState.PENDING, 0),
    )


async def resolve_order(
    uow: UnitOfWork, caller: Caller, order_id: UUID, request: DeliveryCreate
) -> Delivery:
    """Create the order's delivery from `request`. A repeat returns the same delivery."""
    await lock_order_imports(uow, caller.partner.id)
    order = await get_order(uow, caller, order_id)
    if order.state is OrderState.IMPORTED:
        return await uow.session.get_one(Delivery, order.delivery_id)
    _require_state(order, OrderState.NEEDS_REVIEW)

    draft = OrderDraft.model_validate(order.draft)
    creator = caller
    if order.connection:
        creator = create_store_caller(caller.partner, order.connection, is_test=order.is_test)
    if request.reference == draft.reference:
        await make_references_unique(uow, creator, [request])
    delivery = await create_delivery(uow, creator, request)

    if draft.search_address and any(issue["field"] == "dropAddress" for issue in order.issues):
        await remember_pin(uow, caller.partner.id, draft.search_address, delivery.drop_off)
    mark_imported(order, delivery)
    await _record_decision(uow, caller, order, "order.resolved")
    return delivery


async def dismiss_order(uow: UnitOfWork, caller: Caller, order_id: UUID) -> OrderImport:
    await lock_order_imports(uow, caller.partner.id)
    order = await get_order(uow, caller, order_id)
    if order.state is not OrderState.DISMISSED:
        _require_state(order, OrderState.NEEDS_REVIEW)
        order.state = OrderState.DISMISSED
        await _record_decision(uow, caller, order, "order.dismissed")
    return order


async def restore_order(uow: UnitOfWork, caller: Caller, order_id: UUID) -> OrderImport:
    await lock_order_imports(uow, caller.partner.id)
    order = await get_order(uow, caller, order_id)
    if order.state is not OrderState.NEEDS_REVIEW:
        _require_state(order, OrderState.DISMISSED)
        order.state = OrderState.NEEDS_REVIEW
        await _record_decision(uow, caller, order, "order.restored")
    return order


async def recheck_orders(uow: UnitOfWork, caller: Caller) -> None:
    """Check each waiting order again, as after an upgrade or a new pin."""
    await lock_order_imports(uow, caller.partner.id)
    await uow.session.execute(
        update(OrderImport)
        .filter_by(partner_id=caller.partner.id, state=OrderState.NEEDS_REVIEW, source_issues=[])
        .values(state=OrderState.PENDING)
    )
    await record_audit_events(uow, caller, AuditEvent(AuditCategory.DELIVERY, "orders.rechecked"))
    await convert_next_chunk(uow, caller.partner.id)


def _require_state(order: OrderImport, expected_state: OrderState) -> None:
    if order.state is not expected_state:
        raise OrderNotWaitingError(f"state is {order.state}; expected {expected_state}")


async def _record_decision(
    uow: UnitOfWork, caller: Caller, order: OrderImport, action: str
) -> None:
    label = order.draft["reference"] or order.draft["customerName"]
    event = AuditEvent(AuditCategory.DELIVERY, action, order.delivery_id or order.id, label)
    await record_audit_events(uow, caller, event)

"""Applies a store's updates to an order, in whatever sequence its webhooks arrive."""

from sqlalchemy import and_, or_, select

from dropline.core.database import generate_id
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import BEFORE_PICKUP_STATUSES, Delivery, DeliveryStatus
from dropline.deliveries.queries import lock_delivery
from dropline.deliveries.requests import StatusChange
from dropline.deliveries.transitions import change_status
from dropline.notifications.models import AlertKind
from dropline.notifications.service import Alert, notify_members
from dropline.order_imports.conversion import convert_orders, create_store_caller, dump_issues
from dropline.order_imports.drafts import (
    OrderIssue,
    ReviewReason,
    SkipReason,
    compute_fingerprint,
)
from dropline.order_imports.models import OrderImport, OrderState, StoreConnection
from dropline.order_imports.stores.payloads import StoreOrder
from dropline.partners.models import Partner

REOPENED_ISSUE = OrderIssue(
    reason=ReviewReason.REOPENED,
    message="The shop cancelled this order and then reopened it. Check that it should go out.",
)


async def apply_store_order(
    uow: UnitOfWork, connection: StoreConnection, update: StoreOrder
) -> None:
    """The caller holds the order import lock."""
    partner = await uow.session.get_one(Partner, connection.partner_id)
    order = await _find_order(uow, connection, update)
    if order is None:
        order = OrderImport(
            id=generate_id(), partner_id=partner.id, state=OrderState.PENDING, created_at=uow.now()
        )
        _copy_update(order, connection, update)
        uow.session.add(order)
    order.connection, order.external_id = connection, update.external_id

    if update.parsed.skip_reason is SkipReason.CANCELLED:
        await _cancel_order(uow, partner, connection, order, update)
        return
    if not _accepts_update(order, update):
        return

    if order.state is OrderState.CANCELLED and await _has_uncancelled_delivery(uow, order):
        order.state, order.store_updated_at = OrderState.IMPORTED, update.updated_at
        return

    previous_state = order.state
    if previous_state is OrderState.CANCELLED or _was_reopened(order):
        update.parsed.issues.append(REOPENED_ISSUE)
    _copy_update(order, connection, update)
    if update.parsed.skip_reason:
        order.state = OrderState.SKIPPED
        return

    caller = create_store_caller(partner, connection, is_test=order.is_test)
    await convert_orders(uow, caller, [order])
    is_newly_waiting = order.state is OrderState.NEEDS_REVIEW and previous_state is not order.state
    if is_newly_waiting and not order.is_test:
        title = f"{order.draft['reference'] or 'An order'} from {connection.name} needs attention"
        alert = Alert(AlertKind.ORDER_NEEDS_REVIEW, title, order.issues[0]["message"], order.id)
        await notify_members(uow, partner, alert)


async def _find_order(
    uow: UnitOfWork, connection: StoreConnection, update: StoreOrder
) -> OrderImport | None:
    """Find the order, also if it came before in a file or over the shop's previous connection."""
    connection_ids = select(StoreConnection.id).where(
        or_(
            StoreConnection.id == connection.id,
            and_(
                StoreConnection.partner_id == connection.partner_id,
                StoreConnection.platform == connection.platform,
                StoreConnection.store_host == connection.store_host,
                StoreConnection.store_host.is_not(None),
                StoreConnection.deleted_at.is_not(None),
            ),
        )
    )
    from_store = select(OrderImport).where(
        OrderImport.connection_id.in_(connection_ids), OrderImport.external_id == update.external_id
    )
    from_file = select(OrderImport).filter_by(
        partner_id=connection.partner_id,
        fingerprint=compute_fingerprint(update.parsed.draft),
        connection_id=None,
        is_test=update.parsed.is_test,
    )
    return await uow.session.scalar(from_store) or await uow.session.scalar(from_file)


async def _has_uncancelled_delivery(uow: UnitOfWork, order: OrderImport) -> bool:
    status = await uow.session.scalar(select(Delivery.status).filter_by(id=order.delivery_id))
    return status not in {None, DeliveryStatus.CANCELLED}


def _accepts_update(order: OrderImport, update: StoreOrder) -> bool:
    """Timestamps have a resolution of one second, and a tie must neither lose nor revive."""
    if order.state in {OrderState.IMPORTED, OrderState.DISMISSED}:
        return False
    if order.state is OrderState.CANCELLED:
        return _is_newer(update, order) and not update.parsed.skip_reason
    if order.state is OrderState.NEEDS_REVIEW and update.parsed.skip_reason:
        return _is_newer(update, order)
    return not _is_older(update, order)


def _was_reopened(order: OrderImport) -> bool:
    return any(issue["reason"] == ReviewReason.REOPENED for issue in order.source_issues)


def _is_newer(update: StoreOrder, order: OrderImport) -> bool:
    known_at = order.store_updated_at
    return bool(update.updated_at and known_at and update.updated_at > known_at)


def _is_older(update: StoreOrder, order: OrderImport) -> bool:
    known_at = order.store_updated_at
    return bool(update.updated_at and known_at and update.updated_at < known_at)


def _copy_update(order: OrderImport, connection: StoreConnection, update: StoreOrder) -> None:
    parsed = update.parsed
    order.fingerprint = compute_fingerprint(parsed.draft)
    order.store_updated_at = update.updated_at or order.store_updated_at
    order.location_id, order.mode = connection.location_id, connection.mode
    order.is_test = parsed.is_test
    order.draft = parsed.draft.model_dump(mode="json")
    order.source_issues, order.issues = dump_issues(parsed.issues), []
    order.skip_reason = parsed.skip_reason


async def _cancel_order(
    uow: UnitOfWork,
    partner: Partner,
    connection: StoreConnection,
    order: OrderImport,
    update: StoreOrder,
) -> None:
    if _was_reopened(order) and _is_older(update, order):
        return
    previous_state, order.state = order.state, OrderState.CANCELLED
    order.store_updated_at = max(
        filter(None, [order.store_updated_at, update.updated_at]), default=None
    )
    if order.delivery_id is None or previous_state is OrderState.CANCELLED:
        return

    caller = create_store_caller(partner, connection, is_test=order.is_test)
    delivery = await lock_delivery(uow, caller, order.delivery_id)
    if delivery.status in BEFORE_PICKUP_STATUSES:
        await change_status(uow, caller, delivery, StatusChange(status=DeliveryStatus.CANCELLED))
    elif delivery.status is not DeliveryStatus.CANCELLED and not delivery.is_test:
        title = f"{delivery.reference} was cancelled in {connection.name}"
        body = f"The order for {delivery.customer_name} had already been picked up."
        await notify_members(
            uow, partner, Alert(AlertKind.ORDER_CANCELLED, title, body, delivery.id)
        )

"""Records and lists settlements."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.cash_settlements.balances import match_unsettled_deliveries
from dropline.cash_settlements.errors import CashBalanceChangedError, NothingToSettleError
from dropline.cash_settlements.models import CashSettlement
from dropline.cash_settlements.schemas import (
    ZERO,
    CashDelivery,
    CashDeliveryPage,
    CashHandover,
    CashSettlementPage,
    CashSettlementResponse,
)
from dropline.core.database import generate_id
from dropline.core.errors import NotFoundError
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery
from dropline.riders.models import Rider

PLATFORM_HOLDER_NAME = "Dropline couriers"
SETTLEMENT_ORDER = (CashSettlement.settled_at, CashSettlement.id)
AUDITED_FIELDS = {"delivery_count", "expected", "collected", "remitted", "shortfall", "note"}


async def get_cash_holder(uow: UnitOfWork, caller: Caller, rider_id: UUID) -> Rider:
    """Return the partner's rider, even a deleted one, who can still hold cash."""
    rider = await uow.session.get(Rider, rider_id)
    if rider is None or rider.partner_id != caller.partner.id:
        raise NotFoundError(f"No rider has the id {rider_id}")
    return rider


async def get_settlement(uow: UnitOfWork, caller: Caller, settlement_id: UUID) -> CashSettlement:
    settlement = await uow.session.get(CashSettlement, settlement_id)
    if settlement is None or settlement.partner_id != caller.partner.id:
        raise NotFoundError(f"No cash settlement has the id {settlement_id}")
    return settlement


async def settle_cash(
    uow: UnitOfWork, caller: Caller, rider: Rider | None, handover: CashHandover
) -> CashSettlement:
    """Close every unsettled delivery of `rider` or, if it is None, of the platform's couriers."""
    settlement_id = generate_id()
    rider_id, holder_name = (rider.id, rider.name) if rider else (None, PLATFORM_HOLDER_NAME)

    # A concurrent settlement waits for these locks, and then finds that the rows no longer match.
    locked_ids = (
        select(Delivery.id)
        .where(match_unsettled_deliveries(caller.partner.id, rider_id))
        .order_by(Delivery.id)
        .with_for_update(key_share=True)
        .cte()
    )
    closed = (
        update(Delivery)
        .where(Delivery.id == locked_ids.c.id)
        .values(cash_settlement_id=settlement_id)
        .returning(Delivery.cod_amount, Delivery.cod_collected)
        .cte()
    )
    totals = select(func.count(), *(func.coalesce(func.sum(column), 0) for column in closed.c))
    delivery_count, expected, collected = (await uow.session.execute(totals)).one()
    if delivery_count == 0:
        raise NothingToSettleError(f"There is no unsettled cash delivery of {holder_name}")
    if collected != handover.outstanding:
        raise CashBalanceChangedError(
            f"outstanding is {handover.outstanding:.2f}; the current balance is {collected:.2f}"
        )

    settlement = CashSettlement(
        id=settlement_id,
        partner_id=caller.partner.id,
        rider_id=rider_id,
        holder_name=holder_name,
        delivery_count=delivery_count,
        currency=caller.partner.currency,
        expected=expected,
        collected=collected,
        remitted=collected if handover.remitted is None else abs(handover.remitted),
        note=handover.note,
        settled_by=caller.actor,
        settled_at=uow.now(),
    )
    uow.session.add(settlement)
    response = CashSettlementResponse.model_validate(settlement)
    after = response.model_dump(mode="json", include=AUDITED_FIELDS)
    event = AuditEvent(
        AuditCategory.DELIVERY, "cash.settled", settlement_id, holder_name, None, after
    )
    await record_audit_events(uow, caller, event)
    return settlement


async def list_settlements(uow: UnitOfWork, caller: Caller, query: PageQuery) -> CashSettlementPage:
    statement = select(CashSettlement).where(CashSettlement.partner_id == caller.partner.id)
    settlements, next_cursor = await fetch_page(
        uow.session, statement, query, order_by=SETTLEMENT_ORDER, descending=True
    )
    items = [CashSettlementResponse.model_validate(settlement) for settlement in settlements]
    return CashSettlementPage(items=items, next_cursor=next_cursor)


async def list_deliveries(
    uow: UnitOfWork, condition: ColumnElement[bool], query: PageQuery
) -> CashDeliveryPage:
    deliveries, next_cursor = await fetch_page(
        uow.session,
        select(Delivery).where(condition),
        query,
        order_by=[Delivery.id],
        descending=True,
    )
    return CashDeliveryPage(items=list(map(_to_cash_delivery, deliveries)), next_cursor=next_cursor)


def _to_cash_delivery(delivery: Delivery) -> CashDelivery:
    expected, collected = delivery.cod_amount or ZERO, delivery.cod_collected or ZERO
    return CashDelivery(
        id=delivery.id,
        reference=delivery.reference,
        customer_name=delivery.customer_name,
        completed_at=delivery.completed_at,
        expected=expected,
        collected=collected,
        shortfall=max(expected - collected, ZERO),
    )

"""Reads who holds how much of a partner's cash."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, literal, select, union_all

from dropline.cash_settlements.models import CashSettlement
from dropline.cash_settlements.schemas import ZERO, CashBalance, CashBalances, RiderCashBalance
from dropline.core.local_days import get_day_start, get_local_day
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import HAS_UNSETTLED_CASH, Delivery, FulfilledBy
from dropline.partners.models import Partner
from dropline.riders.models import Rider

EXPECTED_SUM = func.coalesce(func.sum(Delivery.cod_amount), 0)
COLLECTED_SUM = func.coalesce(func.sum(Delivery.cod_collected), 0)
IS_PLATFORM_DELIVERY = Delivery.fulfilled_by == FulfilledBy.PLATFORM


def match_unsettled_deliveries(partner_id: UUID, rider_id: UUID | None) -> ColumnElement[bool]:
    """Match the deliveries of a rider or, if `rider_id` is None, of the platform's couriers."""
    is_rider_delivery = and_(
        Delivery.fulfilled_by == FulfilledBy.SELF, Delivery.assignee_id == rider_id
    )
    return and_(
        Delivery.partner_id == partner_id,
        HAS_UNSETTLED_CASH,
        IS_PLATFORM_DELIVERY if rider_id is None else is_rider_delivery,
    )


async def get_balances(uow: UnitOfWork, partner: Partner) -> CashBalances:
    today = get_local_day(uow.now(), partner.time_zone)
    unsettled = (
        select(
            case((~IS_PLATFORM_DELIVERY, Delivery.assignee_id)).label("rider_id"),
            func.count().label("unsettled_count"),
            EXPECTED_SUM.label("expected"),
            COLLECTED_SUM.label("collected"),
            literal(ZERO).label("remitted"),
            COLLECTED_SUM.label("outstanding"),
        )
        .where(Delivery.partner_id == partner.id, HAS_UNSETTLED_CASH)
        .group_by(Delivery.fulfilled_by, Delivery.assignee_id)
    )
    settled_today = select(
        CashSettlement.rider_id,
        literal(0),
        CashSettlement.expected,
        CashSettlement.collected,
        CashSettlement.remitted,
        literal(ZERO),
    ).where(
        CashSettlement.partner_id == partner.id,
        CashSettlement.settled_at >= get_day_start(today, partner.time_zone),
    )
    # One statement has one snapshot, so a concurrent settlement is never counted twice.
    amounts = union_all(unsettled, settled_today).subquery()
    sums = {column.name: func.sum(column) for column in amounts.c[1:]}
    shortfall = func.greatest(sums["expected"] - sums["remitted"] - sums["outstanding"], 0)
    rows = await uow.session.execute(
        select(
            Rider.id.label("rider_id"),
            Rider.name.label("rider_name"),
            shortfall.label("shortfall"),
            *(total.label(name) for name, total in sums.items()),
        )
        .select_from(amounts)
        .outerjoin(Rider, Rider.id == amounts.c.rider_id)
        .group_by(Rider.id)
        .order_by(sums["outstanding"].desc(), Rider.name)
    )

    rows_by_rider_id = {row.rider_id: row for row in rows}
    platform = CashBalance.model_validate(rows_by_rider_id.pop(None, {}))
    items = [RiderCashBalance.model_validate(row) for row in rows_by_rider_id.values()]
    outstanding = sum((item.outstanding for item in items), ZERO)
    return CashBalances(items=items, outstanding=outstanding, platform=platform)


async def get_courier_held_cash(uow: UnitOfWork, partner_id: UUID) -> Decimal:
    statement = select(COLLECTED_SUM).where(match_unsettled_deliveries(partner_id, None))
    return (await uow.session.execute(statement)).scalar_one() or ZERO


async def list_courier_held_cash(uow: UnitOfWork) -> list[tuple[Partner, int, Decimal]]:
    """Return each partner that the operator owes cash, with the delivery count and the amount."""
    rows = await uow.session.execute(
        select(Partner, func.count(), COLLECTED_SUM)
        .join(Delivery)
        .where(HAS_UNSETTLED_CASH, IS_PLATFORM_DELIVERY)
        .group_by(Partner.id)
        .order_by(Partner.name)
    )
    return [(partner, delivery_count, amount or ZERO) for partner, delivery_count, amount in rows]

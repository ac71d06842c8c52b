"""Riders settle each night and the operator pays out each Sunday. The latest cash stays open."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dev.seed.business import Demo
from dropline.auth.caller import OPERATOR_ACTOR, Caller
from dropline.cash_settlements.balances import get_balances
from dropline.cash_settlements.schemas import CashHandover
from dropline.cash_settlements.service import settle_cash
from dropline.members.models import Role

UNSETTLED_PERIOD = timedelta(days=1)
PAYOUT_ISO_WEEKDAY = 7


async def settle_finished_day(demo: Demo, next_order_at: datetime) -> None:
    """Settle if `next_order_at` is on a later local day than the demo's clock."""
    time_zone = ZoneInfo(demo.partner.time_zone)
    day = demo.clock.now().astimezone(time_zone).date()
    is_same_day = next_order_at.astimezone(time_zone).date() <= day
    if is_same_day or next_order_at > demo.now - UNSETTLED_PERIOD:
        return

    riders = {rider.id: rider for rider in demo.riders}
    demo.clock.advance(minutes=20)
    async with demo.runtime.begin() as uow:
        balances = await get_balances(uow, demo.partner)
        for balance in balances.items:
            if balance.unsettled_count:
                demo.clock.advance(minutes=2)
                handover = CashHandover(outstanding=balance.outstanding)
                dispatcher = demo.callers[Role.DISPATCHER]
                await settle_cash(uow, dispatcher, riders[balance.rider_id], handover)
        if day.isoweekday() == PAYOUT_ISO_WEEKDAY and balances.platform.unsettled_count:
            handover = CashHandover(outstanding=balances.platform.outstanding, note="Weekly payout")
            await settle_cash(uow, Caller(demo.partner, OPERATOR_ACTOR), None, handover)

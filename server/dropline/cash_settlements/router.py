from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from dropline.auth.dependencies import CashManager
from dropline.cash_settlements import service
from dropline.cash_settlements.balances import get_balances, match_unsettled_deliveries
from dropline.cash_settlements.export import export_settlements
from dropline.cash_settlements.schemas import (
    CashBalances,
    CashDeliveryPage,
    CashExportQuery,
    CashSettlementCreate,
    CashSettlementPage,
    CashSettlementResponse,
    UnsettledDeliveryQuery,
)
from dropline.core.csv_export import CSV_RESPONSES
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery
from dropline.deliveries.models import Delivery

router = APIRouter(prefix="/cash", tags=["Cash"])


@router.get("/balances")
async def get_cash_balances(uow: Uow, caller: CashManager) -> CashBalances:
    """Return the cash of each rider who holds some or settled today, and of platform couriers."""
    return await get_balances(uow, caller.partner)


@router.get("/deliveries")
async def list_unsettled_deliveries(
    uow: Uow, caller: CashManager, query: Annotated[UnsettledDeliveryQuery, Query()]
) -> CashDeliveryPage:
    """List the deliveries behind an outstanding balance, newest first."""
    if query.rider_id:
        await service.get_cash_holder(uow, caller, query.rider_id)
    condition = match_unsettled_deliveries(caller.partner.id, query.rider_id)
    return await service.list_deliveries(uow, condition, query)


@router.post("/settlements", status_code=201)
async def create_cash_settlement(
    uow: Uow, caller: CashManager, body: CashSettlementCreate
) -> CashSettlementResponse:
    """Record that a rider has handed over the cash of all their unsettled deliveries."""
    rider = await service.get_cash_holder(uow, caller, body.rider_id)
    settlement = await service.settle_cash(uow, caller, rider, body)
    return CashSettlementResponse.model_validate(settlement)


@router.get("/settlements")
async def list_cash_settlements(
    uow: Uow, caller: CashManager, query: Annotated[PageQuery, Query()]
) -> CashSettlementPage:
    """List settlements, newest first."""
    return await service.list_settlements(uow, caller, query)


@router.get("/settlements/{settlement_id}/deliveries")
async def list_settled_deliveries(
    uow: Uow, caller: CashManager, settlement_id: UUID, query: Annotated[PageQuery, Query()]
) -> CashDeliveryPage:
    """List the deliveries that a settlement closed, newest first."""
    settlement = await service.get_settlement(uow, caller, settlement_id)
    return await service.list_deliveries(uow, Delivery.cash_settlement_id == settlement.id, query)


@router.get("/export", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_cash_settlements(
    uow: Uow, caller: CashManager, query: Annotated[CashExportQuery, Query()]
) -> StreamingResponse:
    """Export the settlements between two local dates, both inclusive and optional."""
    return await export_settlements(uow, caller, query)

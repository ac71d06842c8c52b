"""Exports settlements as CSV, oldest first."""

from collections.abc import AsyncIterator
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.cash_settlements.models import CashSettlement
from dropline.cash_settlements.schemas import CashExportQuery
from dropline.cash_settlements.service import SETTLEMENT_ORDER
from dropline.core.csv_export import CsvRow, create_csv_response
from dropline.core.local_days import match_local_days
from dropline.core.pagination import MAX_PAGE_SIZE, PageQuery, fetch_page
from dropline.core.runtime import Runtime, UnitOfWork

HEADER = (
    "Settled at",
    "Handed over by",
    "Deliveries",
    "Expected",
    "Collected",
    "Handed in",
    "Shortfall",
    "Currency",
    "Recorded by",
    "Note",
)


async def export_settlements(
    uow: UnitOfWork, caller: Caller, query: CashExportQuery
) -> StreamingResponse:
    time_zone = caller.partner.time_zone
    statement = select(CashSettlement).where(
        CashSettlement.partner_id == caller.partner.id,
        match_local_days(CashSettlement.settled_at, query.from_date, query.to_date, time_zone),
    )

    event = AuditEvent(AuditCategory.ACCOUNT, "cash.exported", after=query.model_dump(mode="json"))
    await record_audit_events(uow, caller, event)
    batches = _generate_row_batches(uow.runtime, statement, ZoneInfo(time_zone))
    return create_csv_response("cash-settlements.csv", HEADER, batches)


async def _generate_row_batches(
    runtime: Runtime, statement: Select[CashSettlement], time_zone: ZoneInfo
) -> AsyncIterator[list[CsvRow]]:
    """Read each page in its own transaction, so that a slow download holds no connection."""
    cursor = None
    while True:
        async with runtime.begin() as uow:
            query = PageQuery(cursor=cursor, limit=MAX_PAGE_SIZE)
            settlements, cursor = await fetch_page(
                uow.session, statement, query, order_by=SETTLEMENT_ORDER
            )
        yield [_to_row(settlement, time_zone) for settlement in settlements]
        if cursor is None:
            return


def _to_row(settlement: CashSettlement, time_zone: ZoneInfo) -> CsvRow:
    return (
        settlement.settled_at.astimezone(time_zone),
        settlement.holder_name,
        settlement.delivery_count,
        settlement.expected,
        settlement.collected,
        settlement.remitted,
        settlement.shortfall,
        settlement.currency,
        settlement.settled_by,
        settlement.note,
    )

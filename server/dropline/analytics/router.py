from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from dropline.analytics.export import EXPORT_HEADER, read_export_batches
from dropline.analytics.insights import build_insights
from dropline.analytics.ranges import resolve_range
from dropline.analytics.schemas import AnalyticsInsights, AnalyticsQuery, AnalyticsSummary
from dropline.analytics.summary import build_summary
from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.dependencies import AnalyticsReader
from dropline.core.csv_export import CSV_RESPONSES, create_csv_response
from dropline.core.dependencies import Uow

RangeQuery = Annotated[AnalyticsQuery, Query()]

router = APIRouter(tags=["Analytics"])


@router.get("/analytics")
async def get_analytics(uow: Uow, caller: AnalyticsReader, query: RangeQuery) -> AnalyticsSummary:
    """Summarize the live deliveries that were created on the given local days."""
    return await build_summary(uow, caller.partner, resolve_range(query, caller.partner, uow.now()))


@router.get("/analytics/insights")
async def get_insights(uow: Uow, caller: AnalyticsReader, query: RangeQuery) -> AnalyticsInsights:
    """Break down the range, or its last 31 days if it is longer."""
    day_range = resolve_range(query, caller.partner, uow.now())
    return await build_insights(uow, caller.partner, day_range)


@router.get("/analytics/export", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_deliveries(
    uow: Uow, caller: AnalyticsReader, query: RangeQuery
) -> StreamingResponse:
    """Stream one CSV row for each live delivery, with times in the partner's time zone."""
    day_range = resolve_range(query, caller.partner, uow.now())
    first_day, last_day = day_range.first_day.isoformat(), day_range.last_day.isoformat()
    event = AuditEvent(
        AuditCategory.ACCOUNT, "analytics.exported", after={"from": first_day, "to": last_day}
    )
    await record_audit_events(uow, caller, event)
    return create_csv_response(
        f"deliveries-{first_day}-to-{last_day}.csv",
        EXPORT_HEADER,
        read_export_batches(uow.runtime, caller.partner, day_range),
    )

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dropline.core.schemas import LocalDate, Money, RequestSchema, Schema
from dropline.deliveries.models import DeliverySource, FailReason
from dropline.partners.models import DeliveryMode


class AnalyticsQuery(RequestSchema):
    from_: LocalDate | None = Field(
        None, alias="from", description="The first local day. Defaults to 29 days before `to`."
    )
    to: LocalDate | None = Field(None, description="The last local day. Defaults to today.")


class AnalyticsFigures(Schema):
    """A rate or an average is null when its denominator is zero."""

    total_count: int
    completed_count: int
    failed_count: int
    cancelled_count: int
    success_rate: float | None = Field(description="Delivered ÷ (delivered + failed), 0 to 1.")
    on_time_rate: float | None = Field(description="Delivered by `etaAt` ÷ delivered, 0 to 1.")
    average_delivery_seconds: float | None
    spend: Money = Field(description="Final platform fees.")


class SeriesInterval(StrEnum):
    HOUR = "hour"
    DAY = "day"


class SeriesPoint(Schema):
    starts_at: datetime
    total_count: int
    completed_count: int


class ModeCount(Schema):
    mode: DeliveryMode
    total_count: int


class SourceCount(Schema):
    source: DeliverySource
    total_count: int


class AnalyticsSummary(AnalyticsFigures):
    from_: date = Field(alias="from")
    to: date
    currency: str
    previous: AnalyticsFigures = Field(
        description="As many days before `from`. If `to` is today, they end at this time of day."
    )
    interval: SeriesInterval = Field(description="`hour` for a range of one day.")
    series: list[SeriesPoint]
    by_mode: list[ModeCount]
    by_source: list[SourceCount]


class HourCount(Schema):
    hour: int = Field(description="The local hour of creation, 0 to 23.")
    total_count: int


class FailReasonCount(Schema):
    reason: FailReason
    failed_count: int


class NamedFigures(AnalyticsFigures):
    id: UUID
    name: str


class AnalyticsInsights(Schema):
    from_: date = Field(alias="from", description="At most 30 days before `to`.")
    to: date
    hours: list[HourCount]
    fail_reasons: list[FailReasonCount]
    riders: list[NamedFigures] = Field(description="The partner's own riders, busiest first.")
    platform_couriers: AnalyticsFigures | None = Field(description="All of them together.")
    locations: list[NamedFigures]

"""The cards, the series and the breakdowns of a range."""

from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Integer, Select, and_, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from dropline.analytics.measures import MEASURE_NAMES, Measures, sum_measures
from dropline.analytics.models import DeliveryRollup
from dropline.analytics.ranges import DayRange, match_live_deliveries
from dropline.analytics.schemas import (
    AnalyticsFigures,
    AnalyticsSummary,
    ModeCount,
    SeriesInterval,
    SeriesPoint,
    SourceCount,
)
from dropline.core.local_days import get_day_start
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery, DeliverySource
from dropline.partners.models import DeliveryMode, Partner

HOUR = timedelta(hours=1)
ROLLUP_SUMS = [
    cast(func.sum(column), column.type).label(column.name)
    for column in DeliveryRollup.__table__.c
    if column.name in MEASURE_NAMES
]


async def build_summary(uow: UnitOfWork, partner: Partner, day_range: DayRange) -> AnalyticsSummary:
    is_hourly = day_range.day_count == 1
    read_series = _read_hourly_series if is_hourly else _read_daily_series
    totals = await _sum_rollup(uow, partner, day_range)
    mode_counts = await _count_by(uow, partner, day_range, DeliveryRollup.mode)
    source_counts = await _count_by(uow, partner, day_range, DeliveryRollup.source)
    return AnalyticsSummary(
        **dict(AnalyticsFigures.model_validate(totals)),
        from_=day_range.first_day,
        to=day_range.last_day,
        currency=partner.currency,
        previous=AnalyticsFigures.model_validate(await _sum_previous(uow, partner, day_range)),
        interval=SeriesInterval.HOUR if is_hourly else SeriesInterval.DAY,
        series=await read_series(uow, partner, day_range),
        by_mode=[
            ModeCount(mode=mode, total_count=mode_counts.get(mode, 0)) for mode in DeliveryMode
        ],
        by_source=[
            SourceCount(source=source, total_count=source_counts.get(source, 0))
            for source in DeliverySource
        ],
    )


def _match_rollup(partner: Partner, day_range: DayRange) -> ColumnElement[bool]:
    return and_(
        DeliveryRollup.partner_id == partner.id,
        DeliveryRollup.day.between(day_range.first_day, day_range.last_day),
    )


async def _read_measures(uow: UnitOfWork, statement: Select[*tuple[Any, ...]]) -> Measures:
    return Measures.from_row((await uow.session.execute(statement)).mappings().one())


async def _sum_rollup(uow: UnitOfWork, partner: Partner, day_range: DayRange) -> Measures:
    return await _read_measures(uow, select(*ROLLUP_SUMS).where(_match_rollup(partner, day_range)))


async def _sum_previous(uow: UnitOfWork, partner: Partner, day_range: DayRange) -> Measures:
    previous_range = day_range.get_previous_range()
    local_now = uow.now().astimezone(ZoneInfo(partner.time_zone))
    if day_range.last_day != local_now.date():
        return await _sum_rollup(uow, partner, previous_range)

    # Today is not over, and against a whole day every morning would look like a decline.
    whole_days = replace(previous_range, last_day=previous_range.last_day - timedelta(days=1))
    partial_day = select(*sum_measures()).where(
        match_live_deliveries(partner, previous_range.keep_last_days(1)),
        Delivery.created_at <= datetime.combine(previous_range.last_day, local_now.timetz()),
    )
    return await _sum_rollup(uow, partner, whole_days) + await _read_measures(uow, partial_day)


async def _count_by(
    uow: UnitOfWork, partner: Partner, day_range: DayRange, key: InstrumentedAttribute[Any]
) -> dict[str, int]:
    rows = await uow.session.execute(
        select(key, func.sum(DeliveryRollup.total_count))
        .where(_match_rollup(partner, day_range))
        .group_by(key)
    )
    return dict(rows.all())


async def _read_daily_series(
    uow: UnitOfWork, partner: Partner, day_range: DayRange
) -> list[SeriesPoint]:
    rows = await uow.session.execute(
        select(
            DeliveryRollup.day,
            func.sum(DeliveryRollup.total_count),
            func.sum(DeliveryRollup.completed_count),
        )
        .where(_match_rollup(partner, day_range))
        .group_by(DeliveryRollup.day)
    )
    counts_by_day = {day: counts for day, *counts in rows}
    return [
        _build_point(get_day_start(day, partner.time_zone), *counts_by_day.get(day, ()))
        for day in day_range.list_days()
    ]


async def _read_hourly_series(
    uow: UnitOfWork, partner: Partner, day_range: DayRange
) -> list[SeriesPoint]:
    """Count elapsed hours, so that a daylight-saving day has 23 or 25 points. Stop at now."""
    elapsed_seconds = func.date_part("epoch", Delivery.created_at - day_range.start)
    hour_index = cast(func.floor(elapsed_seconds / HOUR.seconds), Integer).label("hour_index")
    rows = await uow.session.execute(
        select(hour_index, *sum_measures())
        .where(match_live_deliveries(partner, day_range))
        .group_by(hour_index)
    )
    counts_by_index = {row.hour_index: (row.total_count, row.completed_count) for row in rows}

    points: list[SeriesPoint] = []
    starts_at, time_zone = day_range.start, ZoneInfo(partner.time_zone)
    while starts_at < day_range.end and starts_at <= uow.now():
        counts = counts_by_index.get(len(points), ())
        points.append(_build_point(starts_at.astimezone(time_zone), *counts))
        starts_at += HOUR
    return points


def _build_point(
    starts_at: datetime, total_count: int = 0, completed_count: int = 0
) -> SeriesPoint:
    return SeriesPoint(
        starts_at=starts_at, total_count=total_count, completed_count=completed_count
    )

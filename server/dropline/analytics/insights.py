"""Busiest hours, failure reasons, and results by rider and location, read from the deliveries."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select

from dropline.analytics.measures import Measures, sum_measures
from dropline.analytics.ranges import DayRange, match_live_deliveries
from dropline.analytics.schemas import (
    AnalyticsFigures,
    AnalyticsInsights,
    FailReasonCount,
    HourCount,
    NamedFigures,
)
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery, DeliveryStatus, FulfilledBy, match_statuses
from dropline.locations.models import Location
from dropline.partners.models import Partner
from dropline.riders.models import Rider

# These queries scan deliveries instead of the rollup, so their range is bounded.
MAX_INSIGHT_DAY_COUNT = 31


async def build_insights(
    uow: UnitOfWork, partner: Partner, requested_range: DayRange
) -> AnalyticsInsights:
    day_range = requested_range.keep_last_days(MAX_INSIGHT_DAY_COUNT)
    in_range = match_live_deliveries(partner, day_range)

    # One scan serves both tables: a few hundred groups are cheap to add up here.
    is_platform = (Delivery.fulfilled_by == FulfilledBy.PLATFORM).label("is_platform")
    rider_id = case((~is_platform, Delivery.assignee_id)).label("rider_id")
    key = (Delivery.location_id, is_platform, rider_id)
    groups = await uow.session.execute(select(*key, *sum_measures()).where(in_range).group_by(*key))
    by_location: dict[UUID, Measures] = {}
    by_rider: dict[UUID, Measures] = {}
    platform_measures = Measures()
    for group in groups.mappings():
        measures = Measures.from_row(group)
        by_location[group.location_id] = by_location.get(group.location_id, Measures()) + measures
        if group.is_platform:
            platform_measures += measures
        elif group.rider_id:
            by_rider[group.rider_id] = by_rider.get(group.rider_id, Measures()) + measures

    rider_names = select(Rider.id, Rider.name).where(Rider.partner_id == partner.id)
    location_names = select(Location.id, Location.label).where(Location.partner_id == partner.id)
    return AnalyticsInsights(
        from_=day_range.first_day,
        to=day_range.last_day,
        hours=await _count_hours(uow, partner, in_range),
        fail_reasons=await _count_fail_reasons(uow, in_range),
        riders=await _attach_names(uow, by_rider, rider_names),
        platform_couriers=(
            AnalyticsFigures.model_validate(platform_measures)
            if platform_measures.total_count
            else None
        ),
        locations=await _attach_names(uow, by_location, location_names),
    )


async def _count_hours(
    uow: UnitOfWork, partner: Partner, in_range: ColumnElement[bool]
) -> list[HourCount]:
    local_time = func.timezone(partner.time_zone, Delivery.created_at)
    local_hour = func.date_part("hour", local_time).label("local_hour")
    rows = await uow.session.execute(
        select(local_hour, func.count()).where(in_range).group_by(local_hour)
    )
    counts = {int(hour): count for hour, count in rows}
    return [HourCount(hour=hour, total_count=counts.get(hour, 0)) for hour in range(24)]


async def _count_fail_reasons(
    uow: UnitOfWork, in_range: ColumnElement[bool]
) -> list[FailReasonCount]:
    rows = await uow.session.execute(
        select(Delivery.fail_reason.label("reason"), func.count().label("failed_count"))
        .where(in_range, match_statuses([DeliveryStatus.FAILED]))
        .group_by(Delivery.fail_reason)
        .order_by(func.count().desc(), Delivery.fail_reason)
    )
    return [FailReasonCount.model_validate(row) for row in rows]


async def _attach_names(
    uow: UnitOfWork, measures_by_id: Mapping[UUID, Measures], names: Select[Any, Any]
) -> list[NamedFigures]:
    """Return the figures of each id, busiest first."""
    figures = [
        NamedFigures(
            id=subject_id,
            name=name,
            **dict(AnalyticsFigures.model_validate(measures_by_id[subject_id])),
        )
        for subject_id, name in await uow.session.execute(names)
        if subject_id in measures_by_id
    ]
    return sorted(figures, key=lambda item: (-item.total_count, item.name))

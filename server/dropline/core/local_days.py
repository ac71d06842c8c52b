"""Conversions between a partner's calendar days and instants."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import InstrumentedAttribute

from dropline.core.errors import InvalidInputError


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the first instant after `day`."""
    return get_day_start(day + timedelta(days=1), time_zone)


def get_local_day(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def check_day_order(first_day: date | None, last_day: date | None) -> None:
    if first_day and last_day and first_day > last_day:
        message = f"from ({first_day}) is after to ({last_day})"
        raise InvalidInputError.for_field("from", "invalid_range", message)


def match_local_days(
    column: InstrumentedAttribute[datetime],
    first_day: date | None,
    last_day: date | None,
    time_zone: str,
) -> ColumnElement[bool]:
    """Match the instants from `first_day` to `last_day`, both inclusive and optional."""
    check_day_order(first_day, last_day)
    return and_(
        column >= get_day_start(first_day, time_zone) if first_day else true(),
        column < get_day_end(last_day, time_zone) if last_day else true(),
    )

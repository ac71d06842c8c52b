"""Conversions between a partner's calendar days and instants."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the first instant after `day`."""
    return get_day_start(day + timedelta(days=1), time_zone)

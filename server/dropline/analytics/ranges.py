"""Ranges of a partner's local days."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import ColumnElement, and_

from dropline.analytics.schemas import AnalyticsQuery
from dropline.core.errors import InvalidInputError
from dropline.core.local_days import check_day_order, get_day_end, get_day_start, get_local_day
from dropline.deliveries.models import Delivery
from dropline.partners.models import Partner

DEFAULT_DAY_COUNT = 30
# Two years, one of which can be a leap year.
MAX_DAY_COUNT = 731


@dataclass(frozen=True)
class DayRange:
    """Both days are included."""

    first_day: date
    last_day: date
    time_zone: str

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_day, self.time_zone).astimezone(UTC)

    @property
    def end(self) -> datetime:
        return get_day_end(self.last_day, self.time_zone).astimezone(UTC)

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def get_previous_range(self) -> "DayRange":
        length = timedelta(days=self.day_count)
        return replace(self, first_day=self.first_day - length, last_day=self.last_day - length)

    def keep_last_days(self, day_count: int) -> "DayRange":
        earliest_day = self.last_day - timedelta(days=day_count - 1)
        return replace(self, first_day=max(self.first_day, earliest_day))


def resolve_range(query: AnalyticsQuery, partner: Partner, now: datetime) -> DayRange:
    last_day = query.to or get_local_day(now, partner.time_zone)
    first_day = query.from_ or last_day - timedelta(days=DEFAULT_DAY_COUNT - 1)
    day_range = DayRange(first_day, last_day, partner.time_zone)
    check_day_order(first_day, last_day)
    if day_range.day_count > MAX_DAY_COUNT:
        raise InvalidInputError.for_field(
            "from",
            "range_too_long",
            f"from and to span {day_range.day_count} days; "
            f"the limit is 2 years ({MAX_DAY_COUNT} days)",
        )
    return day_range


def match_live_deliveries(partner: Partner, day_range: DayRange) -> ColumnElement[bool]:
    return and_(
        Delivery.partner_id == partner.id,
        ~Delivery.is_test,
        Delivery.created_at >= day_range.start,
        Delivery.created_at < day_range.end,
    )

"""The calendar of billing periods, in UTC."""

import math
from datetime import UTC, datetime, timedelta

from dateutil.relativedelta import relativedelta


def get_period_end(anchor_at: datetime, period_start: datetime) -> datetime:
    """Count months from `anchor_at`, so that the 31st returns to the 31st after a short month."""
    anchor, start = anchor_at.astimezone(UTC), period_start.astimezone(UTC)
    elapsed_months = (start.year - anchor.year) * 12 + start.month - anchor.month
    return anchor + relativedelta(months=elapsed_months + 1)


def count_days(start: datetime, end: datetime) -> int:
    """Return the days from `start` to `end`. A started day counts as a whole one."""
    return math.ceil((end - start) / timedelta(days=1))

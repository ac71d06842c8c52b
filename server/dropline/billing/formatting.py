"""Amounts and dates as invoices, alerts and hosted pages show them."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo


def format_amount(amount: Decimal, currency: str) -> str:
    sign = "−" if amount < 0 else ""
    return f"{sign}{currency} {abs(amount):,.2f}"


def format_local_date(timestamp: datetime, time_zone: str) -> str:
    local_time = timestamp.astimezone(ZoneInfo(time_zone))
    return f"{local_time.day} {local_time:%b %Y}"

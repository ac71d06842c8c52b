"""Reads cells as people and spreadsheets write them. An ambiguous cell is never guessed."""

import re
from datetime import UTC, datetime, tzinfo
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel import Locale
from babel.numbers import get_currency_symbol
from dateutil import parser, tz

from dropline.core.schemas import CENT, MAX_MONEY_AMOUNT
from dropline.order_imports.drafts import ReviewReason


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class DecimalMark(StrEnum):
    POINT = "point"
    COMMA = "comma"


class CellError(Exception):
    """`cause` completes a sentence whose subject is the cell, in the merchant's words."""

    def __init__(self, cause: str, reason: ReviewReason = ReviewReason.INVALID_VALUE) -> None:
        super().__init__(cause)
        self.cause = cause
        self.reason = reason


SCIENTIFIC_NOTATION = re.compile(r"\+?\d([.,]\d+)?E\+\d+", re.IGNORECASE)
SHORTENED_CAUSE = (
    "was shortened by the spreadsheet, which lost digits. Format the column as text and enter"
    " it again"
)
CURRENCY_SIGN = r"[A-Z]{0,3}[$€£¥₹₦₵][A-Z]?|[A-Z]{3}|Rs\.?|R|"
# Digits and separators, with an optional currency before or after them.
AMOUNT = re.compile(
    rf"({CURRENCY_SIGN}) ?\+?(\d[\d.,'’ ]*?)(?:[.,]-)? ?({CURRENCY_SIGN})", re.IGNORECASE
)
COLLOQUIAL_SIGNS = {"UYU": ("$U",), "INR": ("Rs", "Rs."), "USD": ("US$",)}
NUMBER_FORMATS = {
    DecimalMark.POINT: re.compile(r"(\d+|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?"),
    DecimalMark.COMMA: re.compile(r"(\d+|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?"),
}
UNIX_TIME = re.compile(r"(\d{10})(\d{3})?")
# A part of a date that takes its value from the default was missing in the cell.
DEFAULT_DATES = (datetime(2000, 1, 1, 0), datetime(2004, 3, 3, 1))  # noqa: DTZ001
YEAR_RANGE = range(2000, 2200)


def remove_zero_decimals(text: str) -> str:
    """Undo the "12.0" or "12,00" of a column that was formatted as numbers."""
    return re.sub(r"^(\+?\d+)[.,]00?$", r"\1", text)


def parse_identifier(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(SHORTENED_CAUSE)
    return remove_zero_decimals(text)


def parse_phone(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(SHORTENED_CAUSE, ReviewReason.INVALID_PHONE)
    return remove_zero_decimals(text)


def parse_coordinate(text: str, *, limit: int) -> float:
    number = text.replace("−", "-").replace(",", ".").removesuffix("°")
    if not re.fullmatch(r"[-+]?\d+(\.\d+)?", number) or abs(float(number)) > limit:
        raise CellError(f"is not a number of degrees between −{limit} and {limit}")
    return float(number)


def parse_amount(text: str, decimal_mark: DecimalMark | None) -> tuple[Decimal, str]:
    """Return the amount and the currency sign written beside it, if any."""
    match = AMOUNT.fullmatch(re.sub(r"^[.,](?=\d)", r"0\g<0>", text))
    if not match:
        raise CellError("is not an amount of zero or more")
    digits = match[2].strip()
    amounts = {
        mark: Decimal(f"{''.join(filter(str.isdecimal, number[1]))}.{number[2] or 0}")
        for mark, number_format in NUMBER_FORMATS.items()
        if (number := number_format.fullmatch(digits))
    }
    if not amounts:
        raise CellError("is not an amount")
    if len(set(amounts.values())) > 1 and decimal_mark is None:
        smaller, larger = sorted(amounts.values())
        raise CellError(
            f"can mean {larger:.0f} or {smaller.normalize():f}. Choose the file’s decimal mark",
            ReviewReason.AMBIGUOUS_AMOUNT,
        )
    amount = amounts[decimal_mark] if decimal_mark in amounts else next(iter(amounts.values()))
    if amount > MAX_MONEY_AMOUNT:
        raise CellError("is too large")
    if amount != amount.quantize(CENT):
        raise CellError("has more than two decimals")
    return amount.quantize(CENT), match[1] or match[3]


@lru_cache(maxsize=256)
def identify_currency(sign: str, *, partner_currency: str, country: str) -> str:
    """Return the partner's currency if `sign` is written for it in `country`, or else `sign`."""
    own_signs = {
        partner_currency,
        *COLLOQUIAL_SIGNS.get(partner_currency, ()),
        get_currency_symbol(partner_currency, "en"),
        get_currency_symbol(partner_currency, Locale.parse(f"und_{country}")),
    }
    is_own_sign = sign.upper() in {own_sign.upper() for own_sign in own_signs}
    return partner_currency if is_own_sign else sign.upper()


def parse_timestamp(text: str, time_zone: str, date_order: DateOrder | None) -> datetime:
    """Read a date and time. Without an offset, it is a local time in `time_zone`."""
    if match := UNIX_TIME.fullmatch(text):
        return datetime.fromtimestamp(int(match[1]), UTC)
    if re.fullmatch(r"[\d.,E+]+", text) and text.count(".") < 2:
        raise CellError("is a number, not a date. Write it like 2027-03-25 14:30")

    # dateutil reads the sign of "UTC-3" the POSIX way round, and "14.30" as a fraction.
    text = re.sub(r"(UTC|GMT)(?=[-+]\d)", "", text)
    text = re.sub(r"(?<= )(\d{1,2})\.(\d{2})$", r"\1:\2", text)
    day_first = not re.match(r"\d{4}", text)
    readings = {
        DateOrder.DAY_FIRST: _parse_date_and_time(text, day_first=day_first),
        DateOrder.MONTH_FIRST: _parse_date_and_time(text, day_first=False),
    }
    if date_order is None and len(set(readings.values())) > 1:
        first, second = (f"{reading.day} {reading:%B}" for reading in readings.values())
        raise CellError(
            f"can mean {first} or {second}. Choose the file’s date order",
            ReviewReason.AMBIGUOUS_DATE,
        )
    timestamp = readings[date_order or DateOrder.DAY_FIRST]
    return timestamp.replace(tzinfo=timestamp.tzinfo or ZoneInfo(time_zone)).astimezone(UTC)


def _parse_date_and_time(text: str, *, day_first: bool) -> datetime:
    try:
        first, second = (
            parser.parse(text, default=default, dayfirst=day_first, tzinfos=_get_time_zone)
            for default in DEFAULT_DATES
        )
        # An offset of 24 hours or more fails only when it is used.
        first.utcoffset()
    except (ValueError, ArithmeticError) as error:
        raise CellError("is not a date and time. Write it like 2027-03-25 14:30") from error
    if first.date() != second.date() or first.year not in YEAR_RANGE:
        raise CellError("needs a full date. Write it like 2027-03-25 14:30")
    if first.hour != second.hour:
        raise CellError("has no time of day. Write it like 2027-03-25 14:30")
    return first


def _get_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo | None:
    if offset_seconds is not None:
        return tz.tzoffset(name, offset_seconds)
    if name:
        raise CellError(f"has the time zone {name}. Use local time or an offset such as -03:00")
    return None

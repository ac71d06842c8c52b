"""Turns one row of a table into an order."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import TypeVar

from dropline.deliveries.models import ParcelSize
from dropline.order_imports.drafts import (
    OrderDraft,
    OrderIssue,
    ParsedOrder,
    ReviewReason,
    SkipReason,
    join_parts,
)
from dropline.order_imports.spreadsheets import values
from dropline.order_imports.spreadsheets.columns import REQUIRED_FIELDS, ColumnMapping, CsvField
from dropline.order_imports.spreadsheets.shopify_export import NO_SHIPPING_STATUS
from dropline.order_imports.spreadsheets.tables import Row
from dropline.order_imports.spreadsheets.values import CellError, DateOrder, DecimalMark
from dropline.partners.models import DeliveryMode, Partner

ValueT = TypeVar("ValueT")

EMPTY_MARKERS = {"-", "--", "–", "—", "n/a", "na", "null", "none"}
FORMULA_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|ERROR!|#+)|NaN")
MAX_QUOTED_LENGTH = 60
SIZES = {
    **{size.casefold(): size for size in ParcelSize},
    **{"small": ParcelSize.S, "medium": ParcelSize.M, "large": ParcelSize.L},
}
MODES = {mode.value: mode for mode in DeliveryMode}
SKIP_REASONS_BY_STATUS = {
    "delivered": SkipReason.FINISHED,
    "failed": SkipReason.FINISHED,
    "fulfilled": SkipReason.FINISHED,
    "completed": SkipReason.FINISHED,
    "cancelled": SkipReason.CANCELLED,
    "canceled": SkipReason.CANCELLED,
    NO_SHIPPING_STATUS: SkipReason.NO_SHIPPING,
}


@dataclass(frozen=True)
class RowFormat:
    header: list[str]
    mapping: ColumnMapping
    partner: Partner
    date_order: DateOrder | None
    decimal_mark: DecimalMark | None


class RowParser:
    def __init__(self, row: Row, row_format: RowFormat) -> None:
        self._row = row
        self._format = row_format
        self._issues: list[OrderIssue] = []

    def parse_order(self) -> ParsedOrder:
        if len(self._row.cells) > len(self._format.header):
            message = (
                f"Row {self._row.number} has more cells than the header, so its values may be in"
                " the wrong columns. Put quotation marks around text that contains the separator."
            )
            self._issues.append(OrderIssue(reason=ReviewReason.INVALID_VALUE, message=message))

        street = self._join_cells(" ", CsvField.DROP_ADDRESS, CsvField.DROP_NUMBER)
        city = self._join_cells("", CsvField.DROP_CITY)
        cod_amount, cod_currency = self._read_cash()
        drop_lat, drop_lng = self._read_coordinates()
        draft = OrderDraft(
            reference=self._read_cell(CsvField.REFERENCE, values.parse_identifier) or "",
            customer_name=self._join_cells(
                " ", CsvField.CUSTOMER_NAME, CsvField.CUSTOMER_LAST_NAME
            ),
            customer_phone=self._read_cell(CsvField.CUSTOMER_PHONE, values.parse_phone) or "",
            drop_address=join_parts(street, self._join_cells("", CsvField.DROP_UNIT), city),
            search_address=join_parts(street, city) if street else "",
            drop_lat=drop_lat,
            drop_lng=drop_lng,
            items_note=self._join_cells(" · ", CsvField.INSTRUCTIONS, CsvField.ITEMS_NOTE),
            size=self._read_choice(CsvField.SIZE, SIZES, "S, M or L"),
            cod_amount=cod_amount,
            cod_currency=cod_currency,
            scheduled_at=self._read_schedule(),
        )
        mode = self._read_choice(CsvField.MODE, MODES, "self, platform or hybrid")
        return ParsedOrder(draft, self._issues, self._get_skip_reason(), mode)

    def _get_skip_reason(self) -> SkipReason | None:
        if reason := SKIP_REASONS_BY_STATUS.get(self._get_text(CsvField.STATUS).casefold()):
            return reason
        # A line of totals or a footnote.
        if not any(self._get_text(field) for field in REQUIRED_FIELDS):
            return SkipReason.NOT_AN_ORDER
        return None

    def _read_cash(self) -> tuple[Decimal | None, str | None]:
        amount, sign = self._read_cell(
            CsvField.COD_AMOUNT, lambda text: values.parse_amount(text, self._format.decimal_mark)
        ) or (None, "")
        sign = self._get_text(CsvField.CURRENCY) or sign
        if not amount or not sign:
            return amount or None, None
        partner = self._format.partner
        return amount, values.identify_currency(
            sign, partner_currency=partner.currency, country=partner.country
        )

    def _read_coordinates(self) -> tuple[float, float] | tuple[None, None]:
        lat = self._read_cell(
            CsvField.DROP_LAT, lambda text: values.parse_coordinate(text, limit=90)
        )
        lng = self._read_cell(
            CsvField.DROP_LNG, lambda text: values.parse_coordinate(text, limit=180)
        )
        # Some exports write 0, 0 for an address that they could not locate.
        if lat is None or lng is None or lat == lng == 0:
            return None, None
        return lat, lng

    def _read_schedule(self) -> datetime | None:
        time_text = self._get_text(CsvField.SCHEDULED_TIME)

        def parse_schedule(text: str) -> datetime:
            return values.parse_timestamp(
                text, self._format.partner.time_zone, self._format.date_order
            )

        if self._get_text(CsvField.SCHEDULED_AT):
            return self._read_cell(
                CsvField.SCHEDULED_AT, lambda text: parse_schedule(f"{text} {time_text}".strip())
            )
        field = CsvField.SCHEDULED_TIME if time_text else CsvField.WINDOW_END
        return self._read_cell(field, parse_schedule)

    def _read_choice(
        self, field: CsvField, choices: Mapping[str, ValueT], description: str
    ) -> ValueT | None:
        def parse_choice(text: str) -> ValueT:
            if text.casefold() not in choices:
                raise CellError(f"is not {description}")
            return choices[text.casefold()]

        return self._read_cell(field, parse_choice)

    def _join_cells(self, separator: str, *fields: CsvField) -> str:
        return join_parts(*(self._read_cell(field, str) for field in fields), separator=separator)

    def _read_cell(self, field: CsvField, parse: Callable[[str], ValueT]) -> ValueT | None:
        """Return None for an empty cell, and for an unreadable one, which adds an issue."""
        text = self._get_text(field)
        try:
            if FORMULA_ERROR.fullmatch(text):
                raise CellError("is a spreadsheet error, not a value")
            return parse(text) if text else None
        except CellError as error:
            column_index = self._format.mapping[field]
            column_name = self._format.header[column_index] or f"column {column_index + 1}"
            message = (
                f"Row {self._row.number}, {column_name}: “{text[:MAX_QUOTED_LENGTH]}”"
                f" {error.cause}."
            )
            self._issues.append(OrderIssue(reason=error.reason, field=field, message=message))
            return None

    def _get_text(self, field: CsvField) -> str:
        text = self._row.get_cell(self._format.mapping.get(field))
        is_name = field in {CsvField.CUSTOMER_NAME, CsvField.CUSTOMER_LAST_NAME}
        # Na is also a name.
        return "" if text.casefold() in EMPTY_MARKERS and not (is_name and text.isalpha()) else text

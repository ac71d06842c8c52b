"""Reads the orders of a CSV file."""

from dataclasses import dataclass
from enum import StrEnum

from dropline.core.errors import InvalidInputError, PayloadTooLargeError
from dropline.order_imports.drafts import (
    OrderIssue,
    ParsedOrder,
    ReviewReason,
    compute_fingerprint,
)
from dropline.order_imports.spreadsheets.columns import (
    REQUIRED_FIELDS,
    ColumnMapping,
    CsvField,
    normalize_column_name,
    suggest_mapping,
)
from dropline.order_imports.spreadsheets.rows import RowFormat, RowParser
from dropline.order_imports.spreadsheets.shopify_export import is_shopify_export, merge_order_rows
from dropline.order_imports.spreadsheets.tables import MAX_ORDER_COUNT, Table, read_table
from dropline.order_imports.spreadsheets.values import DateOrder, DecimalMark
from dropline.partners.models import Partner

MAX_FILE_BYTES = 10 * 1024 * 1024
ONFLEET_COLUMNS = {"recipientname", "addressline1"}


class CsvLayout(StrEnum):
    SHOPIFY = "shopify"
    ONFLEET = "onfleet"
    GENERIC = "generic"


@dataclass(frozen=True)
class FileOrder:
    row_number: int
    fingerprint: str
    parsed: ParsedOrder


@dataclass(frozen=True)
class OrderFile:
    layout: CsvLayout
    table: Table
    mapping: ColumnMapping
    orders: list[FileOrder]

    @property
    def missing_fields(self) -> list[CsvField]:
        return [field for field in REQUIRED_FIELDS if field not in self.mapping]


def read_order_file(
    content: bytes,
    partner: Partner,
    *,
    mapping: ColumnMapping | None = None,
    date_order: DateOrder | None = None,
    decimal_mark: DecimalMark | None = None,
) -> OrderFile:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError("This file is over the limit of 10 MB. Split it into parts.")
    table = read_table(content)
    layout = _identify_layout(table)
    if layout is CsvLayout.SHOPIFY:
        table = merge_order_rows(table)
    if len(table.rows) > MAX_ORDER_COUNT:
        raise PayloadTooLargeError(
            f"This file has {len(table.rows):,} orders, and the limit is {MAX_ORDER_COUNT:,}."
            " Split it into parts."
        )

    if mapping is None:
        mapping = suggest_mapping(table.header)
    for field, index in mapping.items():
        if not 0 <= index < len(table.header):
            message = f"mapping.{field} is {index}, but the file has {len(table.header)} columns"
            raise InvalidInputError.for_field("mapping", "invalid_column", message)

    row_format = RowFormat(table.header, mapping, partner, date_order, decimal_mark)
    return OrderFile(layout, table, mapping, _parse_orders(table, row_format))


def _identify_layout(table: Table) -> CsvLayout:
    if is_shopify_export(table):
        return CsvLayout.SHOPIFY
    if ONFLEET_COLUMNS.issubset(map(normalize_column_name, table.header)):
        return CsvLayout.ONFLEET
    return CsvLayout.GENERIC


def _parse_orders(table: Table, row_format: RowFormat) -> list[FileOrder]:
    """Number the rows that share a fingerprint, so that each stays an order of its own."""
    orders = []
    repeat_counts: dict[str, int] = {}
    first_row_numbers: dict[tuple[str, str], int] = {}
    for row in table.rows:
        parsed = RowParser(row, row_format).parse_order()
        fingerprint = compute_fingerprint(parsed.draft)
        if parsed.skip_reason is None:
            phone = "" if parsed.draft.reference else parsed.draft.customer_phone
            first_row_number = first_row_numbers.setdefault((fingerprint, phone), row.number)
            if first_row_number != row.number:
                message = f"Row {row.number} repeats the order in row {first_row_number}."
                parsed.issues.append(OrderIssue(reason=ReviewReason.REPEATED_ROW, message=message))
            repeat_count = repeat_counts[fingerprint] = repeat_counts.get(fingerprint, -1) + 1
            if repeat_count:
                fingerprint = f"{fingerprint}:{repeat_count}"
        orders.append(FileOrder(row.number, fingerprint, parsed))
    return orders

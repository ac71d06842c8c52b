"""Finds the table in a CSV file: its delimiter, its header and its rows."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from dropline.core.errors import PayloadTooLargeError
from dropline.order_imports.drafts import clean_text
from dropline.order_imports.errors import InvalidCsvError
from dropline.order_imports.spreadsheets.columns import suggest_mapping

DELIMITERS = ",;\t|"
MAX_HEADER_ROW = 30
MAX_HEADER_OFFSET = 50_000
MAX_COLUMN_COUNT = 300
MAX_ORDER_COUNT = 5000
MAX_VALUE_COUNT = MAX_ORDER_COUNT * MAX_COLUMN_COUNT
# Above the limit on orders, since an export can have a row for each item.
MAX_ROW_COUNT = 50_000
# Exports keep a spreadsheet from evaluating a cell by writing '+598… or ="099…".
ESCAPED_CELL = re.compile(r"""'(?=[-+=@\d'\s])(.*)|="(.*)\"""", re.DOTALL)


@dataclass(frozen=True)
class Row:
    # As a spreadsheet shows it: from 1, counting the title, the header and empty rows.
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    header: list[str]
    rows: list[Row]


def read_table(content: bytes) -> Table:
    text = _decode_text(content)
    delimiter, header = _find_header(text[:MAX_HEADER_OFFSET])
    rows = _clean_rows(_read_within_limits(text, delimiter))
    return Table(
        header.cells,
        [row for row in rows if row.number > header.number and row.cells != header.cells],
    )


def _decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidCsvError(
            "This isn’t a CSV file in UTF-8. In your spreadsheet, choose Save As, then “CSV UTF-8”."
        ) from error


def _read_within_limits(text: str, delimiter: str) -> list[Row]:
    """Check the limits on raw rows, since cleaning a cell costs far more than reading it."""
    rows = []
    value_count = 0
    for row in _read_raw_rows(text, delimiter, is_strict=True):
        rows.append(row)
        value_count += len(row.cells) - row.cells.count("")
        if len(rows) > MAX_ROW_COUNT:
            raise PayloadTooLargeError(
                f"This file has over {MAX_ROW_COUNT:,} rows, and the limit is"
                f" {MAX_ORDER_COUNT:,} orders. Split it into parts."
            )
        if value_count > MAX_VALUE_COUNT:
            raise PayloadTooLargeError(
                f"This file has over {MAX_VALUE_COUNT:,} filled cells. Split it into parts."
            )
    return rows


def _find_header(text: str) -> tuple[str, Row]:
    """Return the first row with the most known column names, or else with the most cells."""
    candidates = [
        (delimiter, row)
        for delimiter in DELIMITERS
        for row in islice(
            _clean_rows(_read_raw_rows(text, delimiter, is_strict=False)), MAX_HEADER_ROW
        )
    ]
    if not candidates:
        raise InvalidCsvError("This file is empty.")
    delimiter, header = max(candidates, key=lambda candidate: _score_header(candidate[1]))
    if len(header.cells) > MAX_COLUMN_COUNT:
        raise InvalidCsvError(f"Row {header.number} has over {MAX_COLUMN_COUNT} columns.")
    return delimiter, header


def _score_header(row: Row) -> tuple[int, int]:
    cells = row.cells[:MAX_COLUMN_COUNT]
    known_count = len(suggest_mapping(cells))
    # One known name can be chance, such as the title "Delivery date" or the value "Cash".
    return (known_count if known_count > 1 else 0, sum(map(bool, cells)))


def _read_raw_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Row]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, record in enumerate(reader, start=1):
            if "".join(record).strip():
                yield Row(row_number, record)
    except csv.Error as error:
        if is_strict:
            raise InvalidCsvError(
                f"Row {row_number + 1} has a misplaced or unclosed quotation mark, or a very long"
                " cell. Fix that row and save the file again."
            ) from error


def _clean_rows(raw_rows: Iterable[Row]) -> Iterator[Row]:
    """Yield the rows that have a value, without their trailing empty cells."""
    for row in raw_rows:
        cells = [_clean_cell(cell) if cell else "" for cell in row.cells]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield Row(row.number, cells)


def _clean_cell(cell: str) -> str:
    match = ESCAPED_CELL.fullmatch(cell.strip())
    return clean_text((match[1] or match[2] or "") if match else cell)

"""Finds the table in a CSV file: its delimiter, its header and its rows."""

import csv
import io
import re
from collections.abc import Iterator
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
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidCsvError(
            "This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”."
        ) from error

    delimiter, header = _find_header(text[:MAX_HEADER_OFFSET])
    rows = list(islice(_read_rows(text, delimiter, is_strict=True), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise PayloadTooLargeError(
            f"This file has over {MAX_ROW_COUNT:,} rows. Split it into parts."
        )
    return Table(
        header.cells,
        [row for row in rows if row.number > header.number and row.cells != header.cells],
    )


def _find_header(text: str) -> tuple[str, Row]:
    """Return the first row with the most known column names, or else with the most cells."""
    candidates = [
        (delimiter, row)
        for delimiter in DELIMITERS
        for row in islice(_read_rows(text, delimiter, is_strict=False), MAX_HEADER_ROW)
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


def _read_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Row]:
    """Yield the rows that have a value, without their trailing empty cells."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, record in enumerate(reader, start=1):
            if not any(record):
                continue
            cells = [_clean_cell(cell) if cell else "" for cell in record]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                yield Row(row_number, cells)
    except csv.Error as error:
        if is_strict:
            raise InvalidCsvError(
                f"Row {row_number + 1} has a misplaced or unclosed quotation mark, or a very long"
                " cell. Fix that row and save the file again."
            ) from error


def _clean_cell(cell: str) -> str:
    match = ESCAPED_CELL.fullmatch(cell.strip())
    return clean_text((match[1] or match[2] or "") if match else cell)

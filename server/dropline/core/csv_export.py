"""Streams CSV files that Excel opens without changing a value or running a formula."""

import asyncio
import csv
import io
import re
from collections.abc import AsyncIterable, AsyncIterator, Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any

from fastapi.responses import StreamingResponse

# A datetime is written without its offset, so convert it to the reader's time zone first.
CsvCell = str | int | float | Decimal | datetime | None
CsvRow = Sequence[CsvCell]

# Without a byte-order mark, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
# Excel keeps a quoted cell that starts with a tab as text. Unlike an apostrophe, it is invisible.
TEXT_PREFIX = "\t"

CONVERTED_BY_EXCEL = re.compile(
    r"""
    \s*[=+\-@\uff1d\uff0b\uff0d\uff20]  # A formula, also with a full-width sign.
    | (?![1-9]\d{0,10}\Z)               # Up to 11 digits without a leading zero are shown as is,
      [\s.($]*\d[\d\s.,:/()%eE+-]*\Z    # but anything else like a number or a date is not.
    """,
    re.VERBOSE,
)

# The `responses` argument of a route that returns `create_csv_response`.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "A CSV file.", "content": {"text/csv": {"schema": {"type": "string"}}}}
}


def create_csv_response(
    file_name: str, header: Sequence[str], row_batches: AsyncIterable[Iterable[CsvRow]]
) -> StreamingResponse:
    """Send each batch as it arrives. `file_name` must be ASCII and hold no user text."""

    async def generate_chunks() -> AsyncIterator[str]:
        yield BYTE_ORDER_MARK + format_csv_rows([header])
        async for rows in row_batches:
            # In a thread, so that a long export does not delay the process's other requests.
            yield await asyncio.to_thread(format_csv_rows, rows)

    return StreamingResponse(
        generate_chunks(),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        },
    )


def format_csv_rows(rows: Iterable[CsvRow]) -> str:
    buffer = io.StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([_format_cell(cell) for cell in row] for row in rows)
    return buffer.getvalue()


def _format_cell(cell: CsvCell) -> CsvCell:
    if isinstance(cell, str):
        return TEXT_PREFIX + cell if CONVERTED_BY_EXCEL.match(cell) else cell
    if isinstance(cell, datetime):
        return cell.replace(tzinfo=None).isoformat(" ", "seconds")
    return cell

"""Shows what importing a file would do, and writes nothing."""

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.locations.service import get_location
from dropline.order_imports.checks import OrderChecker, merge_issues
from dropline.order_imports.spreadsheets.columns import REQUIRED_FIELDS, CsvField
from dropline.order_imports.spreadsheets.duplicates import find_known_orders
from dropline.order_imports.spreadsheets.files import (
    OrderFile,
)
from dropline.order_imports.spreadsheets.schemas import (
    CsvColumn,
    CsvFieldMapping,
    CsvPreview,
    CsvRowPreview,
    CsvUpload,
    RowResult,
)
from dropline.order_imports.spreadsheets.uploads import read_upload

# A lookup takes milliseconds, so a preview of a large file leaves the rest to the import.
MAX_PREVIEW_LOOKUP_COUNT = 200
SAMPLE_ROW_COUNT = 50


async def preview_upload(uow: UnitOfWork, caller: Caller, upload: CsvUpload) -> CsvPreview:
    location = await get_location(uow, caller, upload.location_id)
    order_file = await read_upload(uow, caller, upload)
    orders = [] if order_file.missing_fields else order_file.orders
    known_orders = await find_known_orders(uow, caller, orders)
    checker = OrderChecker(uow, caller.partner)
    rows = []
    lookup_count = 0
    for order in orders:
        parsed, issues = order.parsed, []
        if order.fingerprint in known_orders.duplicate_fingerprints:
            result = RowResult.DUPLICATE
        elif parsed.skip_reason:
            result = RowResult.SKIPPED
        else:
            lookup_count += parsed.draft.drop_lat is None
            check = await checker.check_draft(
                parsed.draft,
                location,
                caller.partner.default_mode,
                resolves_address=lookup_count <= MAX_PREVIEW_LOOKUP_COUNT,
            )
            issues = merge_issues([*parsed.issues, *check.issues])
            result = RowResult.NEEDS_REVIEW if issues else RowResult.READY
        rows.append(
            CsvRowPreview(
                row_number=order.row_number,
                result=result,
                draft=parsed.draft,
                issues=issues,
                skip_reason=parsed.skip_reason,
            )
        )
    return CsvPreview(
        layout=order_file.layout,
        columns=_describe_columns(order_file),
        fields=[
            CsvFieldMapping(
                field=field,
                column_index=order_file.mapping.get(field),
                is_required=field in REQUIRED_FIELDS,
            )
            for field in CsvField
        ],
        rows=rows,
        unchecked_address_count=max(lookup_count - MAX_PREVIEW_LOOKUP_COUNT, 0),
    )


def _describe_columns(order_file: OrderFile) -> list[CsvColumn]:
    sample_rows = order_file.table.rows[:SAMPLE_ROW_COUNT]
    return [
        CsvColumn(
            name=name or f"Column {index + 1}",
            sample=next(filter(None, (row.get_cell(index) for row in sample_rows)), ""),
        )
        for index, name in enumerate(order_file.table.header)
    ]

"""Imports CSV files and reports their progress."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, insert, select, update

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.database import JsonObject, generate_id
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.locations.service import get_location
from dropline.order_imports.conversion import convert_next_chunk, dump_issues
from dropline.order_imports.drafts import clean_text
from dropline.order_imports.errors import InvalidCsvError
from dropline.order_imports.locks import lock_order_imports
from dropline.order_imports.models import CsvImport, OrderImport, OrderState
from dropline.order_imports.spreadsheets.columns import REQUIRED_FIELDS
from dropline.order_imports.spreadsheets.duplicates import KnownOrders, find_known_orders
from dropline.order_imports.spreadsheets.files import (
    FileOrder,
)
from dropline.order_imports.spreadsheets.schemas import (
    CsvImportResponse,
    CsvUpload,
)
from dropline.order_imports.spreadsheets.uploads import read_upload

MAX_FILE_NAME_LENGTH = 120
REQUIRED_FIELD_LABELS = dict(
    zip(REQUIRED_FIELDS, ("customer name", "phone", "address"), strict=True)
)


async def import_upload(uow: UnitOfWork, caller: Caller, upload: CsvUpload) -> CsvImport:
    """Store all new orders at once, convert the first chunk, and leave the rest to a worker."""
    location = await get_location(uow, caller, upload.location_id)
    order_file = await read_upload(uow, caller, upload)
    if order_file.missing_fields:
        labels = ", ".join(REQUIRED_FIELD_LABELS[field] for field in order_file.missing_fields)
        raise InvalidCsvError(f"No column was found for: {labels}. Choose the columns first.")

    await lock_order_imports(uow, caller.partner.id)
    known_orders = await find_known_orders(uow, caller, order_file.orders)
    unknown_orders = [
        order
        for order in order_file.orders
        if order.fingerprint not in known_orders.duplicate_fingerprints
    ]
    new_orders = [order for order in unknown_orders if not order.parsed.skip_reason]
    csv_import = CsvImport(
        id=generate_id(),
        partner_id=caller.partner.id,
        member_id=caller.require_member().id,
        file_name=clean_text(upload.file.filename or "")[:MAX_FILE_NAME_LENGTH] or "orders.csv",
        order_count=len(order_file.orders),
        duplicate_count=len(order_file.orders) - len(unknown_orders),
        skipped_count=len(unknown_orders) - len(new_orders),
        created_at=uow.now(),
    )
    uow.session.add(csv_import)

    shared_values = {
        "partner_id": caller.partner.id,
        "csv_import_id": csv_import.id,
        "location_id": location.id,
        "mode": upload.mode or caller.partner.default_mode,
        "created_at": csv_import.created_at,
    }
    await _store_orders(uow, new_orders, known_orders, shared_values)
    details = {"orderCount": csv_import.order_count, "duplicateCount": csv_import.duplicate_count}
    event = AuditEvent(
        AuditCategory.DELIVERY, "csv.imported", csv_import.id, csv_import.file_name, after=details
    )
    await record_audit_events(uow, caller, event)
    await convert_next_chunk(uow, caller.partner.id)
    return csv_import


async def get_progress(uow: UnitOfWork, caller: Caller, import_id: UUID) -> CsvImportResponse:
    csv_import = await uow.session.get(CsvImport, import_id)
    if csv_import is None or csv_import.partner_id != caller.partner.id:
        raise NotFoundError(f"CSV import {import_id} does not exist")
    statement = (
        select(OrderImport.state, func.count())
        .filter_by(csv_import_id=import_id)
        .group_by(OrderImport.state)
    )
    counts = dict((await uow.session.execute(statement)).all())
    pending_count = counts.pop(OrderState.PENDING, 0)
    imported_count = counts.pop(OrderState.IMPORTED, 0)
    needs_review_count = counts.pop(OrderState.NEEDS_REVIEW, 0)
    skipped_count = csv_import.skipped_count + sum(counts.values())
    counted = pending_count + imported_count + needs_review_count + skipped_count
    return CsvImportResponse(
        id=csv_import.id,
        file_name=csv_import.file_name,
        order_count=csv_import.order_count,
        pending_count=pending_count,
        imported_count=imported_count,
        needs_review_count=needs_review_count,
        skipped_count=skipped_count,
        # Includes the waiting orders that a later file has taken over.
        duplicate_count=csv_import.order_count - counted,
        created_at=csv_import.created_at,
    )


async def _store_orders(
    uow: UnitOfWork,
    orders: Sequence[FileOrder],
    known_orders: KnownOrders,
    shared_values: JsonObject,
) -> None:
    inserted_rows: list[JsonObject] = []
    updated_rows: list[JsonObject] = []
    for order in orders:
        waiting_id = known_orders.waiting_ids.get(order.fingerprint)
        row = {
            **shared_values,
            "id": waiting_id or generate_id(),
            "fingerprint": order.fingerprint,
            "row_number": order.row_number,
            "mode": order.parsed.mode or shared_values["mode"],
            "is_test": False,
            "draft": order.parsed.draft.model_dump(mode="json"),
            "source_issues": dump_issues(order.parsed.issues),
            "issues": [],
            "state": OrderState.PENDING,
        }
        (updated_rows if waiting_id else inserted_rows).append(row)
    await uow.session.flush()
    if inserted_rows:
        await uow.session.execute(insert(OrderImport), inserted_rows)
    if updated_rows:
        await uow.session.execute(update(OrderImport), updated_rows)

"""The CSV export of a range's live deliveries."""

from collections.abc import AsyncIterator
from typing import Any

from sqlalchemy import Row, SQLColumnExpression, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from dropline.analytics.ranges import DayRange, match_live_deliveries
from dropline.billing.models import Invoice, format_invoice_number
from dropline.core.csv_export import CsvRow
from dropline.core.runtime import Runtime
from dropline.deliveries.models import Delivery
from dropline.partners.models import Partner
from dropline.riders.models import Rider

BATCH_SIZE = 1000


def _build_columns(time_zone: str) -> dict[str, SQLColumnExpression[Any]]:
    def to_local_time(timestamp: InstrumentedAttribute[Any]) -> SQLColumnExpression[Any]:
        return func.timezone(time_zone, timestamp)

    return {
        "Reference": Delivery.reference,
        "Status": Delivery.status,
        "Created at": to_local_time(Delivery.created_at),
        "Scheduled at": to_local_time(Delivery.scheduled_at),
        "ETA": to_local_time(Delivery.eta_at),
        "Picked up at": to_local_time(Delivery.picked_up_at),
        "Completed at": to_local_time(Delivery.completed_at),
        "Mode": Delivery.mode,
        "Fulfilled by": Delivery.fulfilled_by,
        "Source": Delivery.source,
        "Pickup location": Delivery.pickup_label,
        "Drop-off address": Delivery.drop_address,
        "Drop-off latitude": Delivery.drop_lat,
        "Drop-off longitude": Delivery.drop_lng,
        "Distance (km)": func.round(Delivery.distance_km * 100) / 100,
        "Customer name": Delivery.customer_name,
        "Customer phone": Delivery.customer_phone,
        "Items": Delivery.items_note,
        "Size": Delivery.size,
        "Rider": Rider.name,
        "Recipient name": Delivery.recipient_name,
        "Failure reason": Delivery.fail_reason,
        "Failure note": Delivery.fail_note,
        "Cash on delivery": Delivery.cod_amount,
        "Cash collected": Delivery.cod_collected,
        "Fee": Delivery.fee_final,
        "Currency": Delivery.currency,
    }


EXPORT_HEADER = [*_build_columns("UTC"), "Invoice"]


async def read_export_batches(
    runtime: Runtime, partner: Partner, day_range: DayRange
) -> AsyncIterator[list[CsvRow]]:
    """Use a transaction for each batch, so that a slow download holds no connection."""
    key = (Delivery.created_at, Delivery.id)
    first_batch = (
        select(*_build_columns(partner.time_zone).values(), Invoice.serial_number, *key)
        .select_from(Delivery)
        .outerjoin(Rider, Rider.id == Delivery.assignee_id)
        .outerjoin(Invoice, Invoice.id == Delivery.invoice_id)
        .where(match_live_deliveries(partner, day_range))
        .order_by(*key)
        .limit(BATCH_SIZE)
    )
    statement = first_batch
    while True:
        async with runtime.begin() as uow:
            rows = (await uow.session.execute(statement)).all()
        yield [_to_cells(row) for row in rows]
        if len(rows) < BATCH_SIZE:
            return
        statement = first_batch.where(tuple_(*key) > (rows[-1].created_at, rows[-1].id))


def _to_cells(row: Row[*tuple[Any, ...]]) -> CsvRow:
    *cells, serial_number, _created_at, _id = row
    return [*cells, format_invoice_number(serial_number) if serial_number else None]

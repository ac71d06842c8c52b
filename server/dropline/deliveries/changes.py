"""The one path by which every delivery write is recorded, in the write's own transaction."""

from collections.abc import Sequence

from dropline.analytics.rollup import update_rollup
from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.bulk_insert import insert_rows
from dropline.core.database import JsonObject, generate_id
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.counter import lock_counter
from dropline.deliveries.events import DeliveryChange, DeliveryEventType
from dropline.deliveries.models import Delivery, FulfilledBy, StatusEvent
from dropline.deliveries.presentation import to_delivery_data
from dropline.deliveries.schemas import DeliveryData
from dropline.webhooks.outbox import queue_delivery_events

DISPATCH_JOB = "couriers.dispatch_deliveries"
AUDITED_FIELDS = {
    "reference",
    "status",
    "pickup_label",
    "drop_address",
    "drop_lat",
    "drop_lng",
    "customer_name",
    "customer_phone",
    "items_note",
    "size",
    "cod_amount",
    "cod_collected",
    "fee_quoted",
    "fee_final",
    "mode",
    "fulfilled_by",
    "rider_name",
    "courier_name",
    "platform_job_id",
    "recipient_name",
    "fail_reason",
    "fail_note",
    "scheduled_at",
    "eta_at",
}


async def save_delivery(
    uow: UnitOfWork,
    caller: Caller,
    delivery: Delivery,
    event_type: DeliveryEventType,
    *,
    before: DeliveryData,
    audit_action: str | None = None,
    pin_override_reason: str | None = None,
) -> None:
    """Store and record the modifications of a locked `delivery` since `before`."""
    timestamps, _ = await lock_counter(uow, caller, change_count=1)
    delivery.updated_at = next(timestamps)
    delivery.version += 1
    await uow.session.flush()
    after = to_delivery_data(uow, delivery)
    change = DeliveryChange(event_type, delivery, before, after, audit_action, pin_override_reason)
    await record_changes(uow, caller, [change])


async def record_changes(
    uow: UnitOfWork, caller: Caller, changes: Sequence[DeliveryChange]
) -> None:
    """Write everything that follows from stored deliveries. The counter is locked."""
    await _insert_status_events(uow, caller, changes)
    await record_audit_events(uow, caller, *map(_to_audit_event, changes))
    await queue_delivery_events(uow, caller.partner.id, changes)
    await update_rollup(uow, caller.partner.id, changes)
    if any(_can_start_dispatch(caller, change) for change in changes):
        uow.enqueue_job(DISPATCH_JOB)


async def _insert_status_events(
    uow: UnitOfWork, caller: Caller, changes: Sequence[DeliveryChange]
) -> None:
    rows = [
        _to_status_event_row(uow, caller, change)
        for change in changes
        if change.before is None
        or change.before.status != change.after.status
        or change.type == DeliveryEventType.ASSIGNED
    ]
    await insert_rows(uow.session, StatusEvent, rows)


def _to_status_event_row(uow: UnitOfWork, caller: Caller, change: DeliveryChange) -> JsonObject:
    # The position says where the event happened only if the rider reported the event.
    position = change.before.courier_position if change.before and caller.rider_id else None
    return {
        "id": generate_id(),
        "delivery_id": change.after.id,
        "status": change.after.status,
        "actor": caller.actor,
        "assignee_name": change.after.rider_name or change.after.courier_name,
        "lat": position.lat if position else None,
        "lng": position.lng if position else None,
        "at": uow.now(),
    }


def _to_audit_event(change: DeliveryChange) -> AuditEvent:
    after = change.after.model_dump(
        mode="json", include=AUDITED_FIELDS, exclude_none=not change.before
    )
    if change.pin_override_reason:
        after["pinOverrideReason"] = change.pin_override_reason
    return AuditEvent(
        AuditCategory.DELIVERY,
        change.audit_action or change.type,
        change.after.id,
        change.after.reference,
        before=change.before.model_dump(mode="json", include=AUDITED_FIELDS)
        if change.before
        else None,
        after=after,
    )


def _can_start_dispatch(caller: Caller, change: DeliveryChange) -> bool:
    """Return whether the change can add a waiting delivery or free an automatic assignee."""
    if change.after.is_test:
        return False
    involves_platform = any(
        data and data.fulfilled_by == FulfilledBy.PLATFORM for data in (change.before, change.after)
    )
    return involves_platform or caller.partner.auto_assign_riders

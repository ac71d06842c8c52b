"""Writes audit entries, in the transaction of the change that they describe."""

from dataclasses import dataclass
from uuid import UUID

from dropline.audit.models import AuditCategory, AuditEntry
from dropline.auth.caller import Caller
from dropline.core.bulk_insert import insert_rows
from dropline.core.database import JsonObject, generate_id
from dropline.core.runtime import UnitOfWork


@dataclass(frozen=True)
class AuditEvent:
    """`before` and `after` are JSON with the API's field names, and never hold a secret."""

    category: AuditCategory
    action: str
    target_id: UUID | None = None
    target_label: str | None = None
    before: JsonObject | None = None
    after: JsonObject | None = None


async def record_audit_events(uow: UnitOfWork, caller: Caller, *events: AuditEvent) -> None:
    """Store `events`. Of an event with both `before` and `after`, only changed fields are kept."""
    now = uow.now()
    rows = [
        {
            "id": generate_id(),
            "partner_id": caller.partner.id,
            "actor": caller.actor,
            "category": event.category,
            "action": event.action,
            "target_id": event.target_id,
            "target_label": event.target_label,
            "before": _omit_equal_fields(event.before, event.after),
            "after": _omit_equal_fields(event.after, event.before),
            "at": now,
        }
        for event in events
    ]
    await insert_rows(uow.session, AuditEntry, rows)


def _omit_equal_fields(fields: JsonObject | None, other: JsonObject | None) -> JsonObject | None:
    if fields is None or other is None:
        return fields
    return {name: value for name, value in fields.items() if other.get(name) != value}

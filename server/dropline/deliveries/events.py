"""What a delivery write hands to the audit log, the webhook outbox and the analytics rollup."""

from dataclasses import dataclass
from enum import StrEnum

from dropline.deliveries.models import Delivery
from dropline.deliveries.schemas import DeliveryData


class DeliveryEventType(StrEnum):
    CREATED = "delivery.created"
    UPDATED = "delivery.updated"
    ASSIGNED = "delivery.assigned"
    PICKED_UP = "delivery.picked_up"
    IN_TRANSIT = "delivery.in_transit"
    DELIVERED = "delivery.delivered"
    FAILED = "delivery.failed"
    CANCELLED = "delivery.cancelled"
    HANDED_OFF = "delivery.handed_off"


@dataclass(frozen=True)
class DeliveryChange:
    type: DeliveryEventType
    delivery: Delivery
    # None at creation.
    before: DeliveryData | None
    after: DeliveryData
    # Names the audit entry when the event type is too general, as for a take-back.
    audit_action: str | None = None
    pin_override_reason: str | None = None

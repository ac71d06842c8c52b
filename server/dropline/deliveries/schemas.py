"""Response bodies of the delivery routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from dropline.core.errors import Problem
from dropline.core.pagination import Page
from dropline.core.schemas import Money, Schema
from dropline.deliveries.actions import DeliveryAction
from dropline.deliveries.models import (
    DeliverySource,
    DeliveryStatus,
    FailReason,
    FulfilledBy,
    ParcelSize,
)
from dropline.partners.models import DeliveryMode


class CourierPosition(Schema):
    """The last position that the device of the delivery's rider or courier reported."""

    delivery_id: UUID
    lat: float
    lng: float
    seen_at: datetime
    live_eta_at: datetime | None


class DeliveryData(Schema):
    """A delivery, as webhooks carry it."""

    id: UUID
    partner_id: UUID
    reference: str = Field(examples=["1048"])
    version: int = Field(description="Increases with every change.")
    status: DeliveryStatus
    is_test: bool
    source: DeliverySource
    api_key_id: UUID | None
    retry_of_id: UUID | None

    location_id: UUID
    pickup_label: str
    pickup_address: str
    pickup_lat: float
    pickup_lng: float
    drop_address: str
    drop_lat: float
    drop_lng: float
    distance_km: float = Field(description="Straight-line distance from pickup to drop-off.")

    customer_name: str
    customer_phone: str
    items_note: str
    size: ParcelSize

    currency: str = Field(examples=["UYU"])
    cod_amount: Money | None
    cod_collected: Money | None
    fee_quoted: Money | None = Field(description="Set while the platform fulfils the delivery.")
    fee_final: Money | None = Field(description="`feeQuoted` once finished, or zero if cancelled.")
    handoff_fee: Money | None = Field(description="The fee that a handoff would quote now.")

    mode: DeliveryMode
    fulfilled_by: FulfilledBy = Field(description="The fleet that sets the statuses.")
    rider_id: UUID | None
    rider_name: str | None
    courier_name: str | None
    platform_job_id: str | None
    courier_position: CourierPosition | None

    tracking_url: str = Field(description="The customer's tracking page.")
    requires_pin: bool
    proof_photo_url: str | None = Field(description="Needs the same bearer token as this route.")
    recipient_name: str | None
    fail_reason: FailReason | None
    fail_note: str | None

    scheduled_at: datetime | None
    eta_at: datetime = Field(description="The promised time, by which `on time` is judged.")
    live_eta_at: datetime | None = Field(description="The estimate from the courier's position.")
    dispatch_at: datetime = Field(description="When the delivery is due for a rider or courier.")
    pickup_by: datetime = Field(description="The last pickup time that still meets `etaAt`.")
    picked_up_at: datetime | None
    completed_at: datetime | None
    created_at: datetime
    updated_at: datetime


class DeliveryResponse(DeliveryData):
    allowed_actions: list[DeliveryAction] = Field(description="What the caller may do now.")
    next_action: DeliveryAction | None = Field(description="The allowed action that is due next.")


class StatusEventResponse(Schema):
    id: UUID
    status: DeliveryStatus
    at: datetime
    actor: str
    assignee_name: str | None
    lat: float | None
    lng: float | None


class NextAttempt(Schema):
    id: UUID
    reference: str


class DeliveryDetail(DeliveryResponse):
    next_attempt: NextAttempt | None = Field(
        description="The newest delivery whose `retryOfId` is this one."
    )
    status_events: list[StatusEventResponse] = Field(description="Oldest first.")


class DeliveryPage(Page[DeliveryResponse]):
    synced_at: datetime = Field(description="Send it, unchanged, as the next `updatedSince`.")
    courier_positions: list[CourierPosition] = Field(
        description="With `updatedSince`, the position for each active delivery that has one."
    )


class DeliveryResult(Schema):
    """The outcome of one item: a `delivery` or an `error`."""

    index: int = Field(description="The item's position in the request.")
    status: int = Field(description="The HTTP status that the item alone would have received.")
    delivery: DeliveryResponse | None = None
    error: Problem | None = None


class DeliveryResultList(Schema):
    items: list[DeliveryResult]


class CustomerResponse(Schema):
    """A customer as their last delivery recorded them."""

    customer_name: str
    customer_phone: str
    drop_address: str
    drop_lat: float
    drop_lng: float


class CustomerList(Schema):
    items: list[CustomerResponse]

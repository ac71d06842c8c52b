"""Request bodies and queries of the delivery routes."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from dropline.core.pagination import PageQuery
from dropline.core.schemas import (
    Latitude,
    LocalDate,
    Longitude,
    MoneyInput,
    Phone,
    RequestSchema,
    Timestamp,
    limit_text,
)
from dropline.deliveries.models import DeliverySource, DeliveryStatus, FailReason, ParcelSize
from dropline.locations.schemas import Address
from dropline.partners.models import DeliveryMode

MAX_BATCH_SIZE = 1000
MAX_BULK_ACTION_SIZE = 200
MAX_ITEMS_NOTE_LENGTH = 1000

Reference = Annotated[str, limit_text(64), Field(examples=["POS-1048"])]
CustomerName = Annotated[str, limit_text(120), Field(examples=["Example Customer"])]
ItemsNote = Annotated[str, limit_text(MAX_ITEMS_NOTE_LENGTH, min_length=0)]
Note = Annotated[str, limit_text(500, min_length=0)]


class DeliveryCreate(RequestSchema):
    location_id: UUID = Field(description="The pickup location.")
    drop_address: Address
    customer_name: CustomerName
    customer_phone: Phone
    reference: Reference | None = Field(
        None, description="Your order number, unique per environment. Generated when absent."
    )
    drop_lat: Latitude | None = Field(
        None, description="Without coordinates, `dropAddress` must match exactly one address."
    )
    drop_lng: Longitude | None = None
    items_note: ItemsNote | None = None
    size: ParcelSize = ParcelSize.S
    cod_amount: MoneyInput | None = Field(None, description="Cash to collect from the customer.")
    scheduled_at: Timestamp | None = Field(None, description="When the delivery should arrive.")
    mode: DeliveryMode | None = Field(None, description="Defaults to the partner's default mode.")
    rider_id: UUID | None = Field(None, description="Assigns a rider, in self or hybrid mode.")
    retry_of_id: UUID | None = Field(None, description="The failed delivery that this one repeats.")


class DeliveryUpdate(RequestSchema):
    """Absent fields keep their value. Null clears `codAmount` and `scheduledAt`."""

    version: int | None = Field(
        None, description="The `version` that was read. Only an API key may omit it."
    )
    location_id: UUID | None = None
    drop_address: Address | None = None
    customer_name: CustomerName | None = None
    customer_phone: Phone | None = None
    reference: Reference | None = None
    drop_lat: Latitude | None = None
    drop_lng: Longitude | None = None
    items_note: ItemsNote | None = None
    size: ParcelSize | None = None
    cod_amount: MoneyInput | None = None
    scheduled_at: Timestamp | None = None
    mode: DeliveryMode | None = None
    rider_id: UUID | None = None


class DeliveryBatchCreate(RequestSchema):
    # Each item is validated alone, so that an invalid one does not fail the others.
    items: list[SkipValidation[DeliveryCreate]] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class StatusChange(RequestSchema):
    status: DeliveryStatus
    recipient_name: Annotated[str, limit_text(120, min_length=0)] | None = Field(
        None, description="Required for `delivered`, unless a proof photo was uploaded."
    )
    cod_collected: MoneyInput | None = Field(
        None, description="Cash collected at `delivered`. Defaults to `codAmount`."
    )
    fail_reason: FailReason | None = Field(None, description="Required for `failed`.")
    fail_note: Note | None = None
    pin: Annotated[str, Field(pattern=r"^[0-9]{4}$")] | None = Field(
        None, description="The customer's PIN, for `delivered` when `requiresPin` is true."
    )
    pin_override_reason: Note | None = Field(
        None, description="Completes the delivery without its PIN. Recorded in the audit log."
    )


class RiderAssignment(RequestSchema):
    rider_id: UUID


class BulkAction(RequestSchema):
    action: Literal["assign", "send_out", "hand_off"]
    delivery_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_ACTION_SIZE)
    rider_id: UUID | None = Field(None, description="Required for `assign`.")


class StatusGroup(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    FAILED_CANCELLED = "failed_cancelled"


class DeliveryListQuery(PageQuery):
    status_group: StatusGroup | None = None
    mode: DeliveryMode | None = None
    source: DeliverySource | None = None
    from_date: LocalDate | None = Field(
        None, alias="from", description="First day of creation, in the partner's time zone."
    )
    to_date: LocalDate | None = Field(None, alias="to", description="Last day, inclusive.")
    q: Annotated[str, limit_text(64, min_length=0)] | None = Field(
        None, description="Part of a reference or customer phone, from three characters."
    )
    reference: Reference | None = Field(None, description="An exact reference.")
    is_test: bool = Field(False, description="Lists test deliveries. An API key ignores it.")
    updated_since: Timestamp | None = Field(
        None,
        description="A previous `syncedAt`, unchanged. Lists every delivery that changed after "
        "it, oldest change first, and ignores the filters.",
    )


class CustomerQuery(RequestSchema):
    phone: Annotated[str, limit_text(40)]

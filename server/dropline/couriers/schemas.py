from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dropline.core.schemas import (
    Latitude,
    Longitude,
    Money,
    Phone,
    RequestSchema,
    Schema,
    Timestamp,
)
from dropline.deliveries.models import ParcelSize
from dropline.locations.schemas import Address
from dropline.riders.models import DEFAULT_CAPACITY
from dropline.riders.schemas import RiderName

Capacity = Annotated[int, Field(ge=1, le=20)]


class QuoteRequest(RequestSchema):
    """The drop-off is `dropLat` and `dropLng`, or else `dropAddress`."""

    location_id: UUID
    drop_lat: Latitude | None = None
    drop_lng: Longitude | None = None
    drop_address: Address | None = None
    size: ParcelSize = ParcelSize.S
    scheduled_at: Timestamp | None = None


class Quote(Schema):
    distance_km: float
    fee: Money = Field(description="The platform's fee: base + distance + size.")
    currency: str
    eta_at: datetime
    has_courier_nearby: bool = Field(
        description="Whether a courier is on shift near the pickup now. If not, the job waits."
    )


class CourierCreate(RequestSchema):
    name: RiderName
    phone: Phone
    capacity: Capacity = DEFAULT_CAPACITY


class CourierUpdate(RequestSchema):
    name: RiderName | None = None
    phone: Phone | None = None
    capacity: Capacity | None = None
    active: bool | None = None

"""The portal's own schemas, which hold neither the tracking URL nor the delivery PIN."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from dropline.core.schemas import Latitude, Longitude, Money, RequestSchema, Schema, Timestamp
from dropline.deliveries.models import DeliveryStatus, ParcelSize


class PortalWaypoint(Schema):
    name: str
    address: str
    phone: str
    lat: float
    lng: float


class PortalStop(Schema):
    id: UUID = Field(description="The delivery's id.")
    reference: str
    status: DeliveryStatus
    business_name: str
    time_zone: str
    pickup: PortalWaypoint
    drop_off: PortalWaypoint
    items_note: str
    size: ParcelSize
    cod_amount: Money | None
    currency: str
    eta_at: datetime
    is_scheduled: bool
    requires_pin: bool
    can_decline: bool


class PortalShift(Schema):
    rider_name: str
    fleet_name: str
    is_courier: bool
    on_shift: bool
    server_time: datetime
    stops: list[PortalStop] = Field(description="The rider's active deliveries, by `etaAt`.")


class ShiftUpdate(RequestSchema):
    on_shift: bool


class PositionReport(RequestSchema):
    lat: Latitude
    lng: Longitude
    recorded_at: Timestamp


class PositionReceipt(Schema):
    is_stored: bool = Field(
        description="False for 0,0, for a time in the future, and if a newer position is stored."
    )

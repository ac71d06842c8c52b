from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dropline.core.pagination import Page
from dropline.core.schemas import Latitude, Longitude, Phone, RequestSchema, Schema, limit_text

RiderName = Annotated[str, limit_text(80)]


class RiderCreate(RequestSchema):
    name: RiderName
    phone: Phone
    active: bool = True


class RiderUpdate(RequestSchema):
    name: RiderName | None = None
    phone: Phone | None = None
    active: bool | None = None


class RiderResponse(Schema):
    id: UUID
    name: str
    phone: str
    active: bool = Field(description="Only an active rider can be assigned.")
    on_shift: bool
    has_portal_link: bool
    active_delivery_count: int
    last_lat: float | None
    last_lng: float | None
    last_seen_at: datetime | None


class RiderPage(Page[RiderResponse]):
    pass


class RiderRankingQuery(RequestSchema):
    lat: Latitude
    lng: Longitude


class RankedRiderResponse(RiderResponse):
    distance_km: float | None = Field(description="Null without a position from the last hour.")


class RiderRanking(Schema):
    items: list[RankedRiderResponse]

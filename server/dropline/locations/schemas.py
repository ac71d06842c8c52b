from typing import Annotated
from uuid import UUID

from pydantic import Field

from dropline.core.pagination import Page
from dropline.core.schemas import Latitude, Longitude, Phone, RequestSchema, Schema, limit_text

Label = Annotated[str, limit_text(80), Field(examples=["Main kitchen"])]
Address = Annotated[str, limit_text(300), Field(examples=["Bulevar España 2431, Montevideo"])]


class LocationCreate(RequestSchema):
    label: Label
    address: Address
    lat: Latitude
    lng: Longitude
    contact_phone: Phone


class LocationUpdate(RequestSchema):
    label: Label | None = None
    address: Address | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    contact_phone: Phone | None = None


class LocationResponse(Schema):
    id: UUID
    label: str
    address: str
    lat: float
    lng: float
    contact_phone: str


class LocationPage(Page[LocationResponse]):
    pass

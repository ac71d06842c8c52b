from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, model_validator

from dropline.core.geometry import Point
from dropline.core.schemas import Latitude, Longitude, RequestSchema, Schema, limit_text
from dropline.geo.models import Precision


class AddressSource(StrEnum):
    GAZETTEER = "gazetteer"
    PIN = "pin"
    COORDINATES = "coordinates"


class AddressSearchQuery(RequestSchema):
    q: Annotated[str, limit_text(2000)] = Field(
        description="An address, coordinates, a plus code or a map link.",
        examples=["bv espana 2431"],
    )
    lat: Latitude | None = Field(
        None, description="With `lng`, the point to rank by distance from."
    )
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def near(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)


class ReverseLookupQuery(RequestSchema):
    lat: Latitude
    lng: Longitude


class AddressResult(Schema):
    address: str = Field(
        description="The text for `dropAddress`.", examples=["Colonia 1325, Centro"]
    )
    title: str = Field(examples=["Colonia 1325"])
    subtitle: str = Field(examples=["Centro, Montevideo"])
    lat: float
    lng: float
    precision: Precision = Field(description="Only an `address` is exact enough for a drop-off.")
    source: AddressSource
    distance_km: float | None = Field(description="From the query's `lat` and `lng`.")


class AddressResultList(Schema):
    items: list[AddressResult]


class ReverseLookupResponse(Schema):
    address: str | None = Field(description="The nearest house number, if one is within 60 m.")


class MapCenter(Schema):
    lat: float
    lng: float


class TileSource(Schema):
    tile_url_template: str | None = Field(
        description="Absolute, or relative to the API. Null if the server has no tiles."
    )
    attribution: str
    min_zoom: int
    max_zoom: int
    tile_size: int = Field(description="Pixels along one side of a tile's image.")


class MapConfig(TileSource):
    center: MapCenter = Field(description="Where to open a map that has nothing to show yet.")
